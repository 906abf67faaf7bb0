import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  message: string;
  action?: { label: string; onPress: () => void };
}

/** Stands in for content that is empty or failed: one sentence and one action. */
export function EmptyState({ icon, message, action }: EmptyStateProps): ReactElement {
  return (
    <View className="items-center gap-3 px-4 py-8">
      <Icon name={icon} size={36} />
      <Text tone="quiet" className="max-w-full text-center">
        {message}
      </Text>
      {action && <Button label={action.label} onPress={action.onPress} className="max-w-full" />}
    </View>
  );
}
