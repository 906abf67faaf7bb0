import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shadows } from '@/assets/palette';
import { Icon, type IconName } from '@/components/ui/Icon';
import { TAB_BAR_HEIGHT, useLayout } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

/** In order, by the name of each one's route. */
const TABS = [
  { name: 'index', icon: 'sunny-outline' },
  { name: 'library', icon: 'book-outline' },
  { name: 'sadhana', icon: 'flame-outline' },
  { name: 'sky', icon: 'planet-outline' },
  { name: 'festivals', icon: 'sparkles-outline' },
  { name: 'temples', icon: 'location-outline' },
] as const satisfies { name: string; icon: IconName }[];

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const { narrow } = useLayout();
  const current = state.routes[state.index]?.name;
  return (
    <View
      pointerEvents="box-none"
      className={`absolute inset-x-0 items-center ${narrow ? 'px-1.5' : 'px-3'}`}
      style={{ bottom: insets.bottom + 8 }}
    >
      <View
        role="tablist"
        className="w-full flex-row rounded-3xl border border-hairline bg-panel p-[3px]"
        style={{ height: TAB_BAR_HEIGHT, maxWidth: 720, boxShadow: shadows.floating }}
      >
        {TABS.map(({ name, icon }) => {
          const tone = name === current ? 'accent' : 'quiet';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={name === current}
              aria-label={t(`tabs.${name}`)}
              onPress={() => navigation.navigate(name)}
              className={`flex-1 items-center justify-center rounded-[20px] ${name === current ? 'bg-action-wash' : ''}`}
            >
              <Icon name={icon} tone={tone} />
              <Text variant="tab" tone={tone}>
                {t(`tabs.${name}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
