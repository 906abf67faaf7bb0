import type { ReactElement, ReactNode } from 'react';
import { ScrollView, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PAGE_WIDTH, READING_WIDTH, TAB_BAR_HEIGHT } from './layout';

interface PageOptions {
  /** The page ends clear of the floating tab bar. */
  underTabs?: boolean;
  /** The narrower column, for reading and forms. */
  reading?: boolean;
}

/** The gutter, width and foot of a scrolling page; a virtual list passes it as `contentContainerStyle`. */
export function usePageStyle({ underTabs, reading }: PageOptions): ViewStyle {
  const { bottom } = useSafeAreaInsets();
  return {
    width: '100%',
    maxWidth: reading ? READING_WIDTH : PAGE_WIDTH,
    alignSelf: 'center',
    gap: 12,
    padding: 16,
    paddingBottom: bottom + 24 + (underTabs ? TAB_BAR_HEIGHT + 8 : 0),
  };
}

export function Page({ children, ...options }: PageOptions & { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      tabIndex={0}
      className="flex-1"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={usePageStyle(options)}
    >
      {children}
    </ScrollView>
  );
}
