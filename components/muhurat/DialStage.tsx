import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { angleOf } from '@/components/stage/geometry';
import { useWidth } from '@/components/stage/use-width';
import { NightStage } from '@/components/ui/Backdrops';
import { TOUCH_TARGET, useLayout } from '@/components/ui/layout';
import type { Muhurat } from '@/lib/panchang';
import { dialRadii } from './dial-face';
import { DialKey } from './DialKey';
import { DialPointer } from './DialPointer';
import { DialReading } from './DialReading';
import { DialRing } from './DialRing';
import type { Dial } from './use-dial';

const LARGEST_DIAL = 480;
/** Below this size, at the user's text size, the reading takes smaller type. */
const ROOMY_DIAL = 340;
/** Below this, it no longer fits inside the ring and goes underneath. */
const SMALLEST_DIAL_WITH_READING = 260;

export function DialStage({ dial, selected }: { dial: Dial; selected: Muhurat }): ReactElement {
  const { face } = dial;
  const layout = useLayout();
  const [width, onLayout] = useWidth(layout.width - 34);
  const size = Math.min(width, LARGEST_DIAL);
  const { inner, middle } = dialRadii(size);
  const room = size / layout.textScale;
  const readingInside = room >= SMALLEST_DIAL_WITH_READING;
  const reading = <DialReading segment={selected} day={face.day} compact={room < ROOMY_DIAL} />;

  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(10)
    .onStart(({ x, y }) => {
      const point = { x: x - size / 2, y: y - size / 2 };
      const onRing = Math.abs(Math.hypot(point.x, point.y) - middle) <= TOUCH_TARGET * 0.75;
      if (onRing) dial.select(face.segmentAt(angleOf(point)));
    });

  return (
    <NightStage>
      <View onLayout={onLayout} className="items-center">
        <GestureDetector gesture={tap} touchAction="pan-y">
          <View
            testID="dial"
            collapsable={false}
            className="items-center justify-center"
            style={{ width: size, height: size }}
          >
            <DialRing face={face} size={size} selected={selected} />
            {readingInside && <View style={{ width: 2 * inner - 32 }}>{reading}</View>}
            <DialPointer
              angle={face.angleAt(dial.pointedAt)}
              radius={middle}
              onDrag={(angle) => dial.select(face.segmentAt(angle))}
            />
          </View>
        </GestureDetector>
        {!readingInside && <View className="px-4 pb-3">{reading}</View>}
        <DialKey day={face.day} />
      </View>
    </NightStage>
  );
}
