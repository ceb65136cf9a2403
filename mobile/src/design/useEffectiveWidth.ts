import { useWindowDimensions } from 'react-native';

/** The window width divided by the font scale: large text reduces it as a narrow screen does. */
export function useEffectiveWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}
