import type { ReactElement } from 'react';
import { classNames } from './class-names';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Given for one choice among several, which makes the chip a radio button. */
  selected?: boolean;
  icon?: IconName;
  spokenLabel?: string;
  className?: string;
  testID?: string;
}

export function Chip({ label, selected, icon, spokenLabel, className, ...rest }: ChipProps): ReactElement {
  return (
    <Touchable
      {...rest}
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      aria-label={spokenLabel ?? label}
      className={classNames(
        'max-w-full flex-row items-center justify-center gap-1.5 rounded-lg border px-3 py-1',
        selected ? 'border-emphasis bg-emphasis' : 'border-hairline bg-panel',
        className,
      )}
    >
      {icon && <Icon name={icon} size={16} tone={selected ? 'on-emphasis' : 'emphasis'} />}
      <Text
        variant="secondary"
        weight="semibold"
        tone={selected ? 'on-emphasis' : 'body'}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Touchable>
  );
}
