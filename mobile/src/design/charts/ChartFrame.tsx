import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

const GESTURE_SLOP = 8;

interface ChartFrameProps {
  /** Replaces the drawing for screen readers. */
  summary: string;
  height: number;
  /** Receives the x offset of a tap or a sideways drag. A vertical drag scrolls the screen. */
  onTouch?: (offsetX: number, width: number) => void;
  /** Called once the width is measured. */
  children: (width: number) => ReactNode;
}

export function ChartFrame({ summary, height, onTouch, children }: ChartFrameProps) {
  const [width, setWidth] = useState(0);
  const frame = (
    <View
      accessible
      role="img"
      aria-label={summary}
      collapsable={false}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={{ height }}
    >
      {width > 0 && (
        <View aria-hidden style={{ height, pointerEvents: 'none' }}>
          {children(width)}
        </View>
      )}
    </View>
  );
  if (!onTouch) return frame;

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-GESTURE_SLOP, GESTURE_SLOP])
    .failOffsetY([-GESTURE_SLOP, GESTURE_SLOP])
    .onUpdate(({ x }) => onTouch(x, width));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(GESTURE_SLOP)
    .onStart(({ x }) => onTouch(x, width));
  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
      {frame}
    </GestureDetector>
  );
}
