import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { moonColors } from '@/assets/palette';

interface MoonPhaseProps {
  /** Degrees by which the Moon leads the Sun. */
  elongation: number;
  size: number;
  /** South of the equator the Moon waxes from the left. */
  southern: boolean;
}

export function MoonPhase({ elongation, size, southern }: MoonPhaseProps): ReactElement {
  const litOnRight = elongation < 180 !== southern;
  // The terminator is half an ellipse, which bulges toward the lit limb in a crescent and away when gibbous.
  const bulge = Math.cos((elongation * Math.PI) / 180);
  const lit = `M0 -10 A10 10 0 0 ${+litOnRight} 0 10 A${Math.abs(bulge * 10).toFixed(2)} 10 0 0 ${+(bulge > 0 !== litOnRight)} 0 -10`;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="-11 -11 22 22">
        <Circle r={10} fill={moonColors.dark} stroke={moonColors.rim} strokeWidth={Math.min(2, 36 / size)} />
        <Path d={lit} fill={moonColors.lit} />
      </Svg>
    </View>
  );
}
