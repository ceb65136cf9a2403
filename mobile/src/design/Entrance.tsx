import { useEffect, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { spacing } from './tokens';

const STAGGER_MS = 50;
const DURATION_MS = 280;

interface EntranceProps {
  index?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Fades `children` in and up on mount, later for a higher `index`. Reduced motion skips it. */
export function Entrance({ index = 0, style, children }: EntranceProps) {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withDelay(index * STAGGER_MS, withTiming(1, { duration: DURATION_MS })));
  }, [index, progress]);
  const entranceStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * spacing.md }],
  }));
  return <Animated.View style={[style, entranceStyle]}>{children}</Animated.View>;
}
