import { Dimensions } from 'react-native';

/**
 * react-native-web resets `fontScale` to 1 on each resize. This listener replaces it with
 * `pennantFontScale`, so it must be added before the listener of any component.
 */
export function emulateFontScale(): void {
  Dimensions.addEventListener('change', ({ window }) => {
    window.fontScale = globalThis.pennantFontScale ?? 1;
  });
}

declare global {
  /** A browser test sets it. It takes effect on the next resize event. */
  var pennantFontScale: number | undefined;
}
