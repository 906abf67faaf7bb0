import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useLayout } from './layout';

/** Lays children out in rows of equal columns, or in one column when large text leaves no room. */
export function Columns({
  count = 2,
  gap = 12,
  children,
}: {
  count?: number;
  gap?: number;
  children: ReactNode;
}): ReactElement {
  const perRow = useLayout().cramped ? 1 : count;
  const cells = Children.toArray(children);
  return (
    <View style={{ gap }}>
      {Array.from({ length: Math.ceil(cells.length / perRow) }, (_, row) => (
        <View key={row} className="flex-row" style={{ gap }}>
          {Array.from({ length: perRow }, (_, column) => (
            <View key={column} className="flex-1">
              {cells[row * perRow + column]}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
