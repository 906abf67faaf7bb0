import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { hero } from '@/assets/palette';

const PETAL = 'M0 0 C-6 -7 -5 -16 0 -22 C5 -16 6 -7 0 0Z';

/** A gold lotus between two rules. */
export function Ornament(): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={200} height={30} viewBox="-100 -24 200 30">
        {[-72, 72, -36, 36, 0].map((angle) => (
          <Path
            key={angle}
            d={PETAL}
            transform={`rotate(${angle})`}
            fill={angle % 72 ? hero.gold : hero.brightGold}
            stroke={hero.end}
          />
        ))}
        {[-1, 1].map((side) => (
          <G key={side} transform={`scale(${side} 1)`} fill={hero.gold}>
            <Circle cx={31} cy={-4} r={2.5} />
            <Path d="M39 -5.2 L100 -4 L39 -2.8Z" />
          </G>
        ))}
      </Svg>
    </View>
  );
}
