import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

/** Stacks rows with a hairline between each two. */
export function Rows({ children }: { children: ReactNode }): ReactElement {
  return (
    <>
      {Children.toArray(children).map((row, index) => (
        <View key={(row as ReactElement).key} className={index ? 'border-t border-hairline' : undefined}>
          {row}
        </View>
      ))}
    </>
  );
}
