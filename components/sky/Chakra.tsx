import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';
import { grahaColors, stage } from '@/assets/palette';
import { centredViewBox, pointAt, sectorPath } from '@/components/stage/geometry';
import { DrawnLabel, Pinned } from '@/components/stage/Pinned';
import { type GrahaPosition, RASHI_DEGREES, RASHIS } from '@/lib/sky';
import { chakraAngle, chakraRadii, grahaMarks } from './chakra-layout';
import { GrahaBadge } from './GrahaBadge';

const HUB_RADIUS = 6;
const LARGE_CHAKRA = 400;

export function Chakra({ positions, size }: { positions: GrahaPosition[]; size: number }): ReactElement {
  const { t } = useTranslation();
  const { outer, rim } = chakraRadii(size);
  const marks = grahaMarks(positions, rim);
  const sector = (index: number, from: number, to: number): string =>
    sectorPath(chakraAngle((index + 1) * RASHI_DEGREES), chakraAngle(index * RASHI_DEGREES), from, to);

  return (
    <View
      testID="chakra"
      accessible
      role="img"
      aria-label={t('sky.chakraPicture')}
      style={{ width: size, height: size }}
    >
      <Svg width={size} height={size} viewBox={centredViewBox(size)}>
        {RASHIS.map((rashi, index) => (
          <Fragment key={rashi}>
            <Path d={sector(index, HUB_RADIUS, rim)} fill={stage.sectors[index % 2]} fillOpacity={0.6} />
            <Path d={sector(index, rim, outer)} fill={stage.sectors[index % 2]} />
            <Path
              d={sector(index, HUB_RADIUS, outer)}
              fill="none"
              stroke={stage.quiet}
              strokeOpacity={0.16}
            />
          </Fragment>
        ))}
        <Circle r={rim} fill="none" stroke={stage.quiet} strokeOpacity={0.5} />
        {marks.map(({ position: { graha }, tick, centre }) => (
          <Fragment key={graha}>
            <Line x1={tick.x} y1={tick.y} x2={centre.x} y2={centre.y} stroke={grahaColors[graha]} />
            <Circle cx={tick.x} cy={tick.y} r={2.5} fill={grahaColors[graha]} />
          </Fragment>
        ))}
      </Svg>
      {RASHIS.map((rashi, index) => (
        <Pinned key={rashi} at={pointAt(chakraAngle((index + 0.5) * RASHI_DEGREES), (rim + outer) / 2)}>
          <DrawnLabel scale={size >= LARGE_CHAKRA ? 1.2 : 1}>{t(`sky.rashis.${rashi}`)}</DrawnLabel>
        </Pinned>
      ))}
      {marks.map(({ position, centre }) => (
        <Pinned key={position.graha} at={centre}>
          <GrahaBadge position={position} />
        </Pinned>
      ))}
    </View>
  );
}
