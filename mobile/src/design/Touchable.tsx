import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

const PRESSED_OPACITY = 0.6;
const PRESSED_SCALE = 0.96;
const SPRING_CONFIG = { damping: 18, stiffness: 320, mass: 0.8 };

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** Dims while pressed. Cheap enough for list rows and grid cells. */
export function Touchable({ style, ...pressableProps }: TouchableProps) {
  return (
    <Pressable
      role="button"
      {...pressableProps}
      style={({ pressed }) => [style, pressed && { opacity: PRESSED_OPACITY }]}
    />
  );
}

/** Shrinks on a spring while pressed. For buttons and tiles. */
export function SpringTouchable({ style, ...pressableProps }: TouchableProps) {
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      onPressIn={() => scale.set(withSpring(PRESSED_SCALE, SPRING_CONFIG))}
      onPressOut={() => scale.set(withSpring(1, SPRING_CONFIG))}
      style={[style, scaleStyle]}
    />
  );
}
