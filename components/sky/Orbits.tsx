import { useIsFocused } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { stage } from '@/assets/palette';
import { useDragging } from '@/components/stage/use-dragging';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { heliocentricLongitude, PLANETS } from '@/lib/sky';
import { dragged, globeBox, placeGlobe, type Viewpoint } from './orbit-layout';
import { OrbitCanvas } from './OrbitCanvas';
import { PlanetNames } from './PlanetNames';

export { canDraw } from './OrbitCanvas';

const FIRST_VIEWPOINT: Viewpoint = { turn: 0, lean: 0.55 };
/** A press of a turn button does what a drag of this many pixels would. */
const BUTTON_DRAG = 40;

export interface OrbitsProps {
  at: number;
  width: number;
  height: number;
}

/** This module brings in three.js, so it is only ever loaded by `import()`. */
export function Orbits({ at, width, height }: OrbitsProps): ReactElement {
  const { t } = useTranslation();
  const dragging = useDragging();
  const visible = useIsFocused();
  const [viewpoint, setViewpoint] = useState(FIRST_VIEWPOINT);
  const globes = useMemo(
    () => [
      placeGlobe('sun', 0),
      ...PLANETS.map((planet) => placeGlobe(planet, heliocentricLongitude(planet, at))),
    ],
    [at],
  );

  const pixelsPerUnit = Math.min(width, height) / 200;

  const drag = (x: number, y: number): void => setViewpoint((before) => dragged(before, { x, y }));
  const turnButton = (icon: IconName, label: string, pixels: number): ReactElement => (
    <Touchable aria-label={label} onPress={() => drag(pixels, 0)} className="items-center justify-center">
      <Icon name={icon} color={stage.text} />
    </Touchable>
  );

  return (
    <>
      <View
        testID="orbits"
        accessible
        role="img"
        aria-label={t('sky.orbitsPicture')}
        className="items-center justify-center"
        style={{ width, height }}
      >
        <OrbitCanvas {...{ globes, viewpoint, width, height, pixelsPerUnit, visible }} />
        <PlanetNames
          boxes={globes.map((globe) => globeBox(globe, viewpoint, pixelsPerUnit))}
          width={width}
          height={height}
        />
        {dragging && <dragging.DragArea testID="orbits-drag" onDrag={drag} />}
      </View>
      <View className="flex-row items-center self-stretch px-1">
        {turnButton('arrow-undo-outline', t('sky.turnLeft'), -BUTTON_DRAG)}
        <Text variant="caption" color={stage.quiet} className="flex-1 text-center">
          {t('sky.orbitsHint')}
        </Text>
        {turnButton('arrow-redo-outline', t('sky.turnRight'), BUTTON_DRAG)}
      </View>
    </>
  );
}
