import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useColors } from './Theme';

interface ProgressRingProps {
  /** 0 to 1; a full ring turns green. */
  share: number;
  size: number;
  /** Centred inside the ring. */
  children?: ReactNode;
}

export function ProgressRing({ share, size, children }: ProgressRingProps): ReactElement {
  const colors = useColors();
  const strokeWidth = Math.min(10, Math.round(size / 11));
  const ring = { cx: size / 2, cy: size / 2, r: (size - strokeWidth) / 2, strokeWidth, fill: 'none' };
  const length = 2 * Math.PI * ring.r;
  return (
    <View className="items-center justify-center" style={{ width: size, height: size }}>
      <View aria-hidden className="absolute -rotate-90">
        <Svg width={size} height={size}>
          <Circle {...ring} stroke={colors.hairline} />
          {share > 0 && (
            <Circle
              {...ring}
              stroke={share >= 1 ? colors.good : colors.accent}
              strokeLinecap="round"
              strokeDasharray={[length * Math.min(1, share), length]}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}
