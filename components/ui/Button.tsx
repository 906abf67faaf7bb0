import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { classNames } from './class-names';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useColors } from './Theme';
import { Touchable } from './Touchable';

const KINDS = {
  /** The one thing to do next: at most one to a screen. */
  action: { box: 'bg-action', tone: 'on-action' },
  outline: { box: 'border border-outline bg-panel', tone: 'emphasis' },
  plain: { box: '', tone: 'emphasis' },
  danger: { box: 'border border-avoid bg-panel', tone: 'avoid' },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  /** Spoken instead of the label, where the label alone would be ambiguous. */
  spokenLabel?: string;
  busy?: boolean;
  disabled?: boolean;
  className?: string;
  testID?: string;
}

export function Button({
  label,
  kind = 'outline',
  icon,
  spokenLabel,
  busy,
  disabled,
  className,
  ...rest
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { box, tone } = KINDS[kind];
  return (
    <Touchable
      {...rest}
      aria-label={spokenLabel ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      className={classNames(
        'min-h-12 flex-row items-center justify-center gap-2 rounded-lg px-4 py-2',
        box,
        className,
      )}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[tone]} />
      ) : (
        icon && <Icon name={icon} tone={tone} />
      )}
      <Text variant="heading" tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}
