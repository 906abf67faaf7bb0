import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { hero, stage } from '@/assets/palette';
import { classNames } from './class-names';

/** The hero's diagonal gradient. Text on it takes the `hero` colours. */
export function HeroBackdrop({
  from = hero.seasons[3],
  className,
  children,
  ...rest
}: ViewProps & { from?: string }): ReactElement {
  return (
    <View {...rest} className={classNames('overflow-hidden rounded-xl border border-hairline', className)}>
      <LinearGradient
        colors={[from, hero.end]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}

/** The night sky behind the dial, the chakra and the orbits. Text on it takes the `stage` colours. */
export function NightStage({ className, children, ...rest }: ViewProps): ReactElement {
  return (
    <View {...rest} className={classNames('overflow-hidden rounded-2xl border border-hairline', className)}>
      <LinearGradient colors={[stage.top, stage.bottom]} style={StyleSheet.absoluteFill} />
      {children}
    </View>
  );
}
