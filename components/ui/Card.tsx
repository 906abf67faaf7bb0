import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { shadows } from '@/assets/palette';
import { classNames } from './class-names';
import { Text } from './Text';

interface CardProps {
  /** Shown in a band across the top. */
  title?: string;
  /** Sits at the end of the title band. */
  accessory?: ReactNode;
  /** Leaves out the padding, for rows that run to the edges. */
  flush?: boolean;
  className?: string;
  testID?: string;
  children: ReactNode;
}

export function Card({ title, accessory, flush, className, testID, children }: CardProps): ReactElement {
  return (
    <View
      testID={testID}
      className={classNames('overflow-hidden rounded-xl border border-hairline bg-panel', className)}
      style={{ boxShadow: shadows.card }}
    >
      {title !== undefined && (
        <View className="flex-row flex-wrap items-center justify-between gap-2 bg-emphasis-wash px-4 py-2.5">
          <Text variant="heading" role="heading" className="shrink">
            {title}
          </Text>
          {accessory}
        </View>
      )}
      <View className={flush ? undefined : 'gap-3 p-4'}>{children}</View>
    </View>
  );
}
