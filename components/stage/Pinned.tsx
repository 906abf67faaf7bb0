import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text, type TextProps } from '@/components/ui/Text';
import { stage } from '@/assets/palette';
import type { Point } from './geometry';

/** Room for the longest name; what is inside is centred in it. */
const ROOM = { width: 96, height: 48 };

/** Centres its child on a point of the drawing that its parent holds. */
export function Pinned({ at, children }: { at: Point; children: ReactNode }): ReactElement {
  return (
    <View
      pointerEvents="none"
      className="absolute left-1/2 top-1/2 items-center justify-center"
      style={{ ...ROOM, marginLeft: at.x - ROOM.width / 2, marginTop: at.y - ROOM.height / 2 }}
    >
      {children}
    </View>
  );
}

/**
 * A name on a drawing. It is ordinary text, as SVG text does not shape Devanagari on every phone.
 * It keeps the drawing's scale; the list beside each drawing has the same facts in text that grows.
 */
export function DrawnLabel(props: TextProps): ReactElement {
  return <Text variant="tab" color={stage.text} selectable={false} className="text-center" {...props} />;
}
