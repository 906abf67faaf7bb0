import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '@/components/ui/Pill';

export function VisibilityPill({ visible }: { visible: boolean }): ReactElement {
  const { t } = useTranslation();
  return visible ? (
    <Pill tone="accent" icon="eye-outline" label={t('eclipses.visible')} />
  ) : (
    <Pill tone="quiet" icon="eye-off-outline" label={t('eclipses.notVisible')} />
  );
}
