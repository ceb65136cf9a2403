import { useRef, useState, type ReactNode } from 'react';
import { View, type GestureResponderEvent, type ViewProps } from 'react-native';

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

interface Gesture {
  kind: 'tap' | 'drag' | 'scroll';
  startOffsetX: number;
  startPageX: number;
  startPageY: number;
}

/** A gesture is a tap until it leaves the slop, and its direction then decides its kind. */
function useReadGesture(onRead: (offsetX: number) => void): ViewProps {
  const gestureRef = useRef<Gesture | null>(null);

  function startGesture({ nativeEvent: { locationX, pageX, pageY } }: GestureResponderEvent): void {
    gestureRef.current = {
      kind: 'tap',
      startOffsetX: locationX,
      startPageX: pageX,
      startPageY: pageY,
    };
  }

  function continueGesture({ nativeEvent }: GestureResponderEvent): void {
    const gesture = gestureRef.current;
    if (!gesture) return;
    const deltaX = nativeEvent.pageX - gesture.startPageX;
    const deltaY = nativeEvent.pageY - gesture.startPageY;
    if (gesture.kind === 'tap' && Math.hypot(deltaX, deltaY) > GESTURE_SLOP) {
      gesture.kind = Math.abs(deltaX) > Math.abs(deltaY) ? 'drag' : 'scroll';
    }
    if (gesture.kind === 'drag') onRead(gesture.startOffsetX + deltaX);
  }

  function endGesture(): void {
    if (gestureRef.current?.kind === 'tap') onRead(gestureRef.current.startOffsetX);
  }

  return {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => gestureRef.current?.kind !== 'drag',
    onResponderGrant: startGesture,
    onResponderMove: continueGesture,
    onResponderRelease: endGesture,
  };
}

export function ChartFrame({ summary, height, onTouch, children }: ChartFrameProps) {
  const [width, setWidth] = useState(0);
  const gestureProps = useReadGesture((offsetX) => onTouch?.(offsetX, width));
  return (
    <View
      {...(onTouch && gestureProps)}
      accessible
      role="img"
      aria-label={summary}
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
}
