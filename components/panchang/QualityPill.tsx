import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '@/components/ui/Pill';
import type { Quality } from '@/lib/panchang';

export const QUALITY_ICONS = {
  good: 'checkmark-circle-outline',
  neutral: 'remove-circle-outline',
  avoid: 'close-circle-outline',
} as const;

/** A quality always carries a word and an icon as well as its colour. */
export function QualityPill({ quality }: { quality: Quality }): ReactElement {
  const { t } = useTranslation();
  return (
    <Pill
      label={t(`common.quality.${quality}`)}
      icon={QUALITY_ICONS[quality]}
      tone={quality === 'neutral' ? 'quiet' : quality}
    />
  );
}
