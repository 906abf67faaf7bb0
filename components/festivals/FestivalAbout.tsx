import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import type { Festival } from '@/lib/festivals';
import { useDescriptions } from '@/lib/state/festivals';
import { useLocalizer } from '@/lib/state/wording';

export function FestivalAbout({ festival }: { festival: Festival }): ReactElement | null {
  const { t } = useTranslation();
  const { own } = useLocalizer();
  const { of, failed, retry } = useDescriptions();
  const description = of(festival);
  if (!description) {
    return failed ? (
      <Notice
        message={t('festivals.descriptionFailed')}
        action={{ label: t('common.tryAgain'), onPress: retry }}
      />
    ) : null;
  }
  return (
    <Card>
      {(['meaning', 'practice'] as const).map((part) => (
        <View key={part} className="gap-1">
          <Text variant="heading" role="heading" tone="emphasis">
            {t(`festivals.about.${part}`)}
          </Text>
          <Text>{own(description[part])}</Text>
        </View>
      ))}
    </Card>
  );
}
