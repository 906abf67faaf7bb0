import { useEffect, useState, type ReactElement } from 'react';
import { Animated, View } from 'react-native';
import { timing, useReducedMotion } from './motion';

const PULSE_MS = 900;

/** Pulsing blocks in the shape of content that is on its way. */
export function Skeleton({ rows, height }: { rows: number; height: number }): ReactElement {
  const [opacity] = useState(() => new Animated.Value(1));
  const still = useReducedMotion();
  useEffect(() => {
    if (still) return;
    const pulse = Animated.loop(
      Animated.sequence([timing(opacity, 0.45, PULSE_MS), timing(opacity, 1, PULSE_MS)]),
    );
    pulse.start();
    return () => pulse.stop();
  }, [opacity, still]);
  return (
    <Animated.View testID="skeleton" aria-hidden style={{ gap: 12, opacity }}>
      {Array.from({ length: rows }, (_, row) => (
        <View key={row} className="rounded-lg bg-well" style={{ height }} />
      ))}
    </Animated.View>
  );
}
