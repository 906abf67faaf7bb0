import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { angleOf } from '@/components/stage/geometry';
import { TOUCH_TARGET } from '@/components/ui/layout';
import { dialRadii } from './dial-face';
import { DialPointer } from './DialPointer';
import type { Dial } from './use-dial';

/** Lies over the dial: a tap on the ring, or a drag of the pointer, selects a segment. */
export function DialControls({ dial, size }: { dial: Dial; size: number }): ReactElement {
  const { middle } = dialRadii(size);
  const selectAt = (angle: number): void => dial.select(dial.face.segmentAt(angle));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(10)
    .onStart(({ x, y }) => {
      const point = { x: x - size / 2, y: y - size / 2 };
      if (Math.abs(Math.hypot(point.x, point.y) - middle) <= TOUCH_TARGET * 0.75) selectAt(angleOf(point));
    });
  return (
    <GestureDetector gesture={tap} touchAction="pan-y">
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <DialPointer angle={dial.face.angleAt(dial.pointedAt)} radius={middle} onDrag={selectAt} />
      </View>
    </GestureDetector>
  );
}
