import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

/** A label and its value on one line; the value drops below when they do not fit. */
export function ValueRow({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View className="flex-row flex-wrap items-baseline justify-between gap-x-4">
      <Text tone="quiet" className="shrink">
        {label}
      </Text>
      <Text variant="heading" className="shrink">
        {value}
      </Text>
    </View>
  );
}
