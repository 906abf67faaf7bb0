import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { useLayout } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface LinkRowProps {
  title: string;
  summary?: string;
  icon?: IconName;
  /** Sits before the chevron. */
  accessory?: ReactNode;
  /** Without it the row only informs, and has no chevron. */
  onPress?: () => void;
  testID?: string;
  /** Further lines under the summary. */
  children?: ReactNode;
}

export function LinkRow({
  title,
  summary,
  icon,
  accessory,
  onPress,
  testID,
  children,
}: LinkRowProps): ReactElement {
  const { cramped } = useLayout();
  const Box = onPress ? Touchable : View;
  return (
    <Box testID={testID} onPress={onPress} className="min-h-14 flex-row items-center gap-3 px-4 py-2.5">
      {icon && !cramped && <Icon name={icon} size={22} />}
      <View className="flex-1">
        <Text variant="heading">{title}</Text>
        {summary !== undefined && (
          <Text variant="secondary" tone="quiet">
            {summary}
          </Text>
        )}
        {children}
      </View>
      {accessory}
      {onPress && <Icon name="chevron-forward" size={18} tone="quiet" />}
    </Box>
  );
}
