import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { grahaColors, stage } from '@/assets/palette';
import { centredViewBox } from '@/components/stage/geometry';
import { DrawnLabel } from '@/components/stage/Pinned';
import type { GrahaPosition } from '@/lib/sky';
import { MARK_SIZE } from './chakra-layout';

const RING_RADIUS = MARK_SIZE / 2 - 1.5;
const DASH = (2 * Math.PI * RING_RADIUS) / 16;

/** A graha's dot and short name. The list shows it too, and so serves as the chakra's key. */
export function GrahaBadge({ position: { graha, retrograde } }: { position: GrahaPosition }): ReactElement {
  const { t } = useTranslation();
  return (
    <View aria-hidden className="items-center justify-center" style={{ width: MARK_SIZE, height: MARK_SIZE }}>
      <Svg
        width={MARK_SIZE}
        height={MARK_SIZE}
        viewBox={centredViewBox(MARK_SIZE)}
        style={StyleSheet.absoluteFill}
      >
        <Circle r={MARK_SIZE / 2} fill={stage.bottom} />
        <Circle
          r={RING_RADIUS}
          fill="none"
          stroke={grahaColors[graha]}
          strokeWidth={2}
          strokeDasharray={retrograde ? [DASH, DASH] : undefined}
        />
      </Svg>
      <DrawnLabel>{t(`sky.short.${graha}`)}</DrawnLabel>
    </View>
  );
}
