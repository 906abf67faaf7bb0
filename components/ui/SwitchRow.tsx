import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  label: string;
  summary?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, since the platform's own is smaller than a thumb. */
export function SwitchRow({ label, summary, value, onChange }: SwitchRowProps): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      aria-label={label}
      onPress={() => onChange(!value)}
      className="flex-row items-center gap-3"
    >
      <View className="flex-1">
        <Text variant="heading">{label}</Text>
        {summary !== undefined && (
          <Text variant="secondary" tone="quiet">
            {summary}
          </Text>
        )}
      </View>
      <View
        className={`w-13 rounded-full border-2 p-0.5 ${value ? 'items-end border-emphasis bg-emphasis' : 'border-outline bg-well'}`}
      >
        <View className={`h-6 w-6 rounded-full ${value ? 'bg-on-emphasis' : 'bg-outline'}`} />
      </View>
    </Touchable>
  );
}
