import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export const WASHES = {
  accent: 'bg-action-wash',
  good: 'bg-good-wash',
  avoid: 'bg-avoid-wash',
  emphasis: 'bg-emphasis-wash',
  quiet: 'bg-well',
} as const;

interface PillProps {
  label: string;
  tone?: keyof typeof WASHES;
  icon?: IconName;
}

/** A short status. It cannot be tapped: a `Chip` can. */
export function Pill({ label, tone = 'emphasis', icon }: PillProps): ReactElement {
  return (
    <View
      className={`max-w-full flex-row items-center gap-1 self-start rounded-3xl px-2.5 py-0.5 ${WASHES[tone]}`}
    >
      {icon && <Icon name={icon} size={14} tone={tone} />}
      <Text variant="caption" weight="semibold" tone={tone} className="shrink">
        {label}
      </Text>
    </View>
  );
}
