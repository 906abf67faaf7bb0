import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useColors } from './Theme';

/** The small mark beside a cached copy while the backend is being asked for a newer one. */
export function ProgressMark(): ReactElement {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      testID="progress-mark"
      aria-label={t('common.updating')}
      size="small"
      color={useColors().accent}
    />
  );
}
