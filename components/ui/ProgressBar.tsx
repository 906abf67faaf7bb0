import type { ReactElement } from 'react';
import { View } from 'react-native';

/** `share` is 0 to 1. The figure is always given in words nearby, so screen readers skip the bar. */
export function ProgressBar({ share, height = 4 }: { share: number; height?: number }): ReactElement {
  return (
    <View aria-hidden className="overflow-hidden rounded-full bg-hairline" style={{ height }}>
      <View className="h-full bg-accent" style={{ width: `${Math.min(1, Math.max(0, share)) * 100}%` }} />
    </View>
  );
}
