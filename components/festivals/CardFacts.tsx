import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';

export type Fact = [label: string, value: string];

/** The times at the foot of a card. A value drops below its label when the two do not fit. */
export function CardFacts({ facts }: { facts: Fact[] }): ReactElement | null {
  if (facts.length === 0) return null;
  return (
    <View className="grow justify-end pt-1.5">
      <View className="gap-0.5 border-t border-hairline pt-2">
        {facts.map(([label, value]) => (
          <View key={label} className="flex-row flex-wrap items-baseline justify-between gap-x-2">
            <Text variant="caption" tone="quiet" maxFontSizeMultiplier={1.5} className="shrink">
              {label}
            </Text>
            <Text
              variant="secondary"
              weight="semibold"
              maxFontSizeMultiplier={1.5}
              className="ml-auto shrink text-right"
            >
              {value}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}
