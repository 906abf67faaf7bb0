import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

/** Pulsing blocks in the shape of content that is on its way. */
export function Skeleton({ rows, height }: { rows: number; height: number }): ReactElement {
  const opacity = useSharedValue(1);
  useEffect(() => opacity.set(withRepeat(withTiming(0.45, { duration: 900 }), -1, true)), [opacity]);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View aria-hidden style={[{ gap: 12 }, pulse]}>
      {Array.from({ length: rows }, (_, row) => (
        <View key={row} className="rounded-lg bg-well" style={{ height }} />
      ))}
    </Animated.View>
  );
}
