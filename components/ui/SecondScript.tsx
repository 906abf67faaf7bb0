import type { ReactElement } from 'react';
import { Text, type TextProps } from './Text';

/** Text that is in another language than the interface on purpose, such as a name in its second script. */
export function SecondScript(props: TextProps): ReactElement | null {
  return props.children ? <Text variant="secondary" tone="quiet" {...props} testID="second-script" /> : null;
}
