import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { classNames } from '@/components/ui/class-names';
import { useLayout } from '@/components/ui/layout';
import { Pill } from '@/components/ui/Pill';
import { Rows } from '@/components/ui/Rows';
import { Text } from '@/components/ui/Text';
import type { GrahaPosition } from '@/lib/sky';
import { GrahaBadge } from './GrahaBadge';

function GrahaRow({ position }: { position: GrahaPosition }): ReactElement {
  const { t } = useTranslation();
  const { cramped } = useLayout();
  const { graha, rashi, degrees, arcminutes, retrograde } = position;
  return (
    <View testID={`graha-${graha}`} accessible className="min-h-11 flex-row items-center gap-2 px-4 py-2">
      <GrahaBadge position={position} />
      <View className={cramped ? 'flex-1' : 'flex-1 flex-row items-center gap-2'}>
        <View className={classNames('flex-row flex-wrap items-center gap-x-2', !cramped && 'flex-1')}>
          <Text variant="heading" className="max-w-full">
            {t(`sky.grahas.${graha}`)}
          </Text>
          <View className="max-w-full">
            {retrograde && <Pill tone="accent" label={t('sky.retrograde')} />}
          </View>
        </View>
        <Text variant="secondary">
          {t('sky.place', {
            rashi: t(`sky.rashis.${rashi}`),
            degrees,
            arcminutes: String(arcminutes).padStart(2, '0'),
          })}
        </Text>
      </View>
    </View>
  );
}

export function GrahaList({ positions }: { positions: GrahaPosition[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card flush title={t('sky.positions')}>
      <Rows>
        {positions.map((position) => (
          <GrahaRow key={position.graha} position={position} />
        ))}
      </Rows>
    </Card>
  );
}
