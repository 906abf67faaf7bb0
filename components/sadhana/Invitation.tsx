import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Picture } from '@/components/artwork/Picture';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';

interface InvitationProps {
  note?: string;
  action: { label: string; onPress: () => void; testID: string };
}

/** Explains a sankalp to someone who has none yet. */
export function Invitation({ note, action }: InvitationProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card testID="invitation" className="w-full max-w-[480px] self-center">
      <View className="w-28 self-center">
        <Picture id="kalasha" size="card" />
      </View>
      <Text variant="title" role="heading" className="text-center">
        {t('sadhana.invitation.title')}
      </Text>
      <Text tone="quiet" className="text-center">
        {t('sadhana.invitation.what')}
      </Text>
      <Button kind="action" {...action} />
      {note !== undefined && (
        <Text variant="secondary" tone="quiet" className="text-center">
          {note}
        </Text>
      )}
    </Card>
  );
}
