import { type ReactElement, useId } from 'react';
import { View } from 'react-native';
import Svg, { Circle, ClipPath, Defs, G, RadialGradient, Stop } from 'react-native-svg';
import { grahaColors, hero, stage } from '@/assets/palette';
import { NightStage } from '@/components/ui/Backdrops';
import type { EclipseType, LocalEclipse } from '@/lib/eclipses';

const CENTRE = { cx: 60, cy: 80 };
const RADIUS = 30;
const STARS = [
  [16, 20],
  [44, 14],
  [98, 24],
  [108, 58],
  [12, 112],
  [34, 142],
  [78, 148],
  [104, 126],
];

/** The Moon over the Sun, or the Earth's shadow over the Moon. */
const COVERS: Record<EclipseType, { shift: number; radius: number; opacity: number }> = {
  penumbral: { shift: 20, radius: 44, opacity: 0.3 },
  partial: { shift: 14, radius: RADIUS, opacity: 1 },
  annular: { shift: 0, radius: RADIUS - 3, opacity: 1 },
  total: { shift: 0, radius: RADIUS, opacity: 1 },
};

/** A sign for the type of eclipse, not a chart of this one. The card's title says the same in words. */
export function EclipsePicture({ eclipse, view }: LocalEclipse): ReactElement {
  const type = view?.type ?? eclipse.type;
  const solar = eclipse.kind === 'solar';
  const copper = !solar && type === 'total';
  const light = solar ? grahaColors.sun : copper ? grahaColors.jupiter : grahaColors.moon;
  const { shift, radius, opacity } = COVERS[type];
  // A browser ignores a gradient whose id is first met on a hidden screen.
  const id = useId().replace(/\W/g, '');
  const [glow, disc] = [`glow${id}`, `disc${id}`];
  return (
    <NightStage aria-hidden className="aspect-[3/4] w-full rounded-sm border-0">
      <View className="flex-1">
        <Svg width="100%" height="100%" viewBox="0 0 120 160">
          <Defs>
            <RadialGradient id={glow}>
              <Stop offset={0.45} stopColor={light} stopOpacity={solar ? 0.7 : 0.3} />
              <Stop offset={1} stopColor={light} stopOpacity={0} />
            </RadialGradient>
            <ClipPath id={disc}>
              <Circle {...CENTRE} r={RADIUS + 0.3} />
            </ClipPath>
          </Defs>
          {STARS.map(([cx, cy], index) => (
            <Circle key={index} cx={cx} cy={cy} r={index % 3 ? 0.6 : 1} fill={stage.quiet} />
          ))}
          <Circle {...CENTRE} r={56} fill={`url(#${glow})`} />
          <Circle {...CENTRE} r={RADIUS} fill={light} />
          <G clipPath={solar ? undefined : `url(#${disc})`}>
            <Circle
              cx={CENTRE.cx + shift}
              cy={CENTRE.cy - shift}
              r={radius}
              fill={copper ? hero.seasons[4] : stage.bottom}
              opacity={copper ? 0.75 : opacity}
            />
          </G>
        </Svg>
      </View>
    </NightStage>
  );
}
