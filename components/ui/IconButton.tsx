import type { ReactElement } from 'react';
import { classNames } from './class-names';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  onPress: () => void;
  framed?: boolean;
  disabled?: boolean;
  className?: string;
  testID?: string;
}

export function IconButton({ icon, label, framed, className, ...rest }: IconButtonProps): ReactElement {
  return (
    <Touchable
      {...rest}
      aria-label={label}
      className={classNames(
        'items-center justify-center rounded-lg',
        framed && 'border border-hairline bg-panel',
        className,
      )}
    >
      <Icon name={icon} size={22} />
    </Touchable>
  );
}
