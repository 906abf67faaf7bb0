import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { WASHES } from './Pill';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface NoticeProps {
  message: string;
  /** `avoid` is for errors, and is announced. */
  tone?: keyof typeof WASHES;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  testID?: string;
}

/** A banner: one sentence, and at most one thing to do about it. */
export function Notice({ message, tone = 'emphasis', icon, action, testID }: NoticeProps): ReactElement {
  const isError = tone === 'avoid';
  return (
    <View
      testID={testID}
      role={isError ? 'alert' : undefined}
      className={`flex-row gap-2 rounded-lg p-3 ${WASHES[tone]}`}
    >
      <Icon name={icon ?? (isError ? 'alert-circle-outline' : 'information-circle-outline')} tone={tone} />
      <View className="flex-1">
        <Text variant="secondary">{message}</Text>
        {action && (
          <Touchable onPress={action.onPress} className="-mb-2.5 max-w-full justify-center self-start">
            <Text variant="secondary" weight="semibold" tone="emphasis" className="underline">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}
