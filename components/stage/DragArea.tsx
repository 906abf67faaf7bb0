import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

/** Covers its parent, and reports each movement of a drag in pixels. */
export function DragArea({
  testID,
  onDrag,
}: {
  testID: string;
  onDrag: (x: number, y: number) => void;
}): ReactElement {
  const pan = Gesture.Pan()
    .withTestId(testID)
    .runOnJS(true)
    .minDistance(1)
    .onChange(({ changeX, changeY }) => onDrag(changeX, changeY));
  return (
    <GestureDetector gesture={pan}>
      <View testID={testID} collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
}
