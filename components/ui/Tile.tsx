import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { classNames } from './class-names';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface TileProps {
  caption: string;
  value: string;
  /** One quiet line under the value. */
  note?: string;
  icon?: IconName;
  avoid?: boolean;
  /** Sits at the end of the caption. */
  accessory?: ReactNode;
  onPress?: () => void;
  testID?: string;
  children?: ReactNode;
}

/** A well with a caption and a value. It grows, so that tiles in a row share a height. */
export function Tile({
  caption,
  value,
  note,
  icon,
  avoid,
  accessory,
  onPress,
  testID,
  children,
}: TileProps): ReactElement {
  const Box = onPress ? Touchable : View;
  return (
    <Box
      testID={testID}
      onPress={onPress}
      className={classNames(
        'grow rounded-lg border border-hairline px-3 py-2.5',
        avoid ? 'bg-avoid-wash' : 'bg-well',
      )}
    >
      <View className="flex-row items-center gap-1.5">
        {icon && <Icon name={icon} size={16} tone={avoid ? 'avoid' : 'emphasis'} />}
        <Text variant="secondary" tone={avoid ? 'avoid' : 'quiet'} className="flex-1">
          {caption}
        </Text>
        {accessory}
        {onPress && <Icon name="chevron-forward" size={14} tone="quiet" />}
      </View>
      <Text variant="heading" scale={17 / 16}>
        {value}
      </Text>
      {note !== undefined && (
        <Text variant="secondary" tone="quiet">
          {note}
        </Text>
      )}
      {children}
    </Box>
  );
}
