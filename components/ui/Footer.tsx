import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { READING_WIDTH } from './layout';

/** A screen's actions, pinned under the thumb and clear of the home bar. */
export function Footer({ children }: { children: ReactNode }): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <View className="border-t border-hairline bg-paper" style={{ paddingBottom: bottom }}>
      <View className="w-full gap-2 self-center px-4 py-3" style={{ maxWidth: READING_WIDTH }}>
        {children}
      </View>
    </View>
  );
}
