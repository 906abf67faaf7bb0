import { useIsFocused } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement, ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { withScreenBoundary } from '@/components/recovery/ScreenBoundary';
import { AppHeader } from './AppHeader';
import { TabBar } from './TabBar';

/** A browser keeps an unfocused tab behind the focused one, where the keyboard would still reach it. */
function Scene({ children }: { children: ReactNode }): ReactElement {
  const hidden = !useIsFocused() && Platform.OS === 'web';
  return (
    <View style={{ flex: 1, display: hidden ? 'none' : 'flex' }}>{withScreenBoundary({ children })}</View>
  );
}

export function AppTabs(): ReactElement {
  return (
    <View className="flex-1">
      <AppHeader />
      <Tabs
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <Scene>{children}</Scene>}
        tabBar={(props) => <TabBar {...props} />}
      />
    </View>
  );
}
