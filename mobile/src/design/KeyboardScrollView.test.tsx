import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView, TextInput, type HostInstance } from 'react-native';

import { KeyboardScrollView } from './KeyboardScrollView';

const FIELD_HEIGHT = 50;

/** Shows the keyboard for a field at `fieldY`, in a viewport from 100 to 400. */
function showKeyboard(fieldY: number): void {
  const field: Partial<HostInstance> = {
    measureLayout: (_ancestor, onSuccess) => onSuccess(0, fieldY, 300, FIELD_HEIGHT),
  };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(field as HostInstance);
  jest.mocked(ScrollView.prototype.getNativeScrollRef).mockReturnValue({} as HostInstance);
  render(<KeyboardScrollView />);
  fireEvent.scroll(screen.root, { nativeEvent: { contentOffset: { y: 100 } } });
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { height: 300 } } });
  act(() => DeviceEventEmitter.emit('keyboardDidShow', {}));
}

beforeEach(() => jest.clearAllMocks());

it('scrolls to a field that the keyboard covers', () => {
  showKeyboard(600);

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 390 });
});

it('does not scroll for a visible field', () => {
  showKeyboard(300);

  expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
});
