import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { Labelled } from '@/components/ui/Field';
import { CONTENT_LANGUAGES } from '@/lib/state/names';
import { changeSettings, useSettings } from '@/lib/state/settings';

export function ContentLanguageChoice(): ReactElement {
  const { t } = useTranslation();
  const current = useSettings((settings) => settings.contentLanguage);
  return (
    <Labelled label={t('settings.contentLanguage')}>
      <View
        testID="language-choice"
        role="radiogroup"
        aria-label={t('settings.contentLanguage')}
        className="flex-row flex-wrap gap-2"
      >
        {CONTENT_LANGUAGES.map(({ code, name }) => (
          <Chip
            key={code}
            label={name}
            selected={code === current}
            onPress={() => changeSettings({ contentLanguage: code })}
          />
        ))}
      </View>
    </Labelled>
  );
}
