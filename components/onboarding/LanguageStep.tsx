import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ContentLanguageChoice } from '@/components/settings/ContentLanguageChoice';
import { UiLanguageChoice } from '@/components/settings/UiLanguageChoice';
import { Button } from '@/components/ui/Button';
import { Step } from './Step';

export function LanguageStep({ onDone }: { onDone: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Step
      title={t('onboarding.welcome')}
      message={t('onboarding.tagline')}
      footer={<Button kind="action" label={t('common.continue')} onPress={onDone} />}
    >
      <UiLanguageChoice />
      <ContentLanguageChoice brief />
    </Step>
  );
}
