import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Columns } from '@/components/ui/Columns';
import { Labelled } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { setUiLanguage, useSettings } from '@/lib/state/settings';
import { STRINGS, UI_LANGUAGES } from '@/lib/wording/languages';

/** A large card for each interface language. A tap switches the screen at once. */
export function UiLanguageChoice(): ReactElement {
  const { t } = useTranslation();
  const current = useSettings((settings) => settings.uiLanguage);
  return (
    <Labelled label={t('settings.uiLanguage')}>
      <View testID="language-choice" role="radiogroup" aria-label={t('settings.uiLanguage')}>
        <Columns>
          {UI_LANGUAGES.map((language) => {
            const chosen = language === current;
            const name = STRINGS[language].common.languageName;
            return (
              <Touchable
                key={language}
                role="radio"
                aria-checked={chosen}
                aria-label={name}
                onPress={() => setUiLanguage(language)}
                className={`min-h-16 flex-row items-center justify-center gap-2 rounded-xl border-2 ${chosen ? 'border-emphasis bg-emphasis-wash' : 'border-hairline bg-panel'}`}
              >
                <Icon name={chosen ? 'checkmark-circle' : 'ellipse-outline'} />
                <Text variant="title">{name}</Text>
              </Touchable>
            );
          })}
        </Columns>
      </View>
    </Labelled>
  );
}
