import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import { classNames } from './class-names';

/** Anything that can be tapped: thumb-sized, with a role, and dimmed while pressed. */
export function Touchable({ className, role = 'button', disabled, ...rest }: PressableProps): ReactElement {
  return (
    <Pressable
      {...rest}
      role={role}
      disabled={disabled}
      className={classNames('min-h-11 min-w-11 active:opacity-60', disabled && 'opacity-40', className)}
    />
  );
}
