import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { stage } from '@/assets/palette';
import { type Box, centredViewBox } from '@/components/stage/geometry';
import { DrawnLabel, Pinned } from '@/components/stage/Pinned';
import { PLANETS } from '@/lib/sky';
import { labelBoxes, leader } from './orbit-labels';

/** A generous width for one character of a name, since text cannot be measured before it is placed. */
const CHARACTER_WIDTH = 7.5;

interface PlanetNamesProps {
  /** What the Sun covers, then each planet outward. */
  boxes: Box[];
  width: number;
  height: number;
}

export function PlanetNames({ boxes, width, height }: PlanetNamesProps): ReactElement {
  const { t } = useTranslation();
  const names = PLANETS.map((planet) => t(`sky.planets.${planet}`));
  const planets = boxes.slice(1);
  const labels = labelBoxes(
    planets,
    names.map((name) => name.length * CHARACTER_WIDTH + 6),
    boxes,
    { width, height },
  );
  return (
    <View pointerEvents="none" className="absolute inset-0">
      <Svg width={width} height={height} viewBox={centredViewBox(width, height)}>
        {labels.map((label, index) => {
          const ends = leader(planets[index]!, label);
          return (
            ends && (
              <Line
                key={PLANETS[index]}
                x1={ends[0].x}
                y1={ends[0].y}
                x2={ends[1].x}
                y2={ends[1].y}
                stroke={stage.text}
              />
            )
          );
        })}
      </Svg>
      {labels.map((label, index) => (
        <Pinned key={PLANETS[index]} at={label}>
          <DrawnLabel scale={1.18} style={{ textShadowColor: stage.bottom, textShadowRadius: 3 }}>
            {names[index]}
          </DrawnLabel>
        </Pinned>
      ))}
    </View>
  );
}
