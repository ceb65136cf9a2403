// The presets load no font files, and the app draws nothing until its fonts are ready.
jest.mock('expo-font', () => ({
  ...jest.requireActual<object>('expo-font'),
  useFonts: () => [true, null],
}));
