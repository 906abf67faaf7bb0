import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';

/** The number that ties a pin on the locator to its row in the list. */
export function PinBadge({ number }: { number: number }): ReactElement {
  return (
    <View aria-hidden className="h-[28px] w-[28px] items-center justify-center rounded-full bg-emphasis">
      <Text variant="secondary" weight="semibold" tone="on-emphasis" allowFontScaling={false}>
        {number}
      </Text>
    </View>
  );
}
