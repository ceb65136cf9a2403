import RNDateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { NativeDateTimePicker, type DateTimePickerProps } from './NativeDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const PICKED_INSTANT = new Date('2027-01-09T18:45');
const EVENT = { nativeEvent: { timestamp: PICKED_INSTANT.getTime(), utcOffset: 0 } };

function buildProps(overrides: Partial<DateTimePickerProps> = {}): DateTimePickerProps {
  return {
    mode: 'date',
    value: '2027-01-11',
    colorScheme: 'light',
    uses24HourClock: false,
    onChange: jest.fn(),
    onClose: jest.fn(),
    ...overrides,
  };
}

beforeEach(() => jest.clearAllMocks());
afterEach(() => jest.restoreAllMocks());

describe('on Android', () => {
  const dialog = jest.mocked(DateTimePickerAndroid);

  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));

  it('opens the dialog once across renders', () => {
    const view = render(<NativeDateTimePicker {...buildProps()} />);

    view.rerender(<NativeDateTimePicker {...buildProps()} />);

    expect(dialog.open).toHaveBeenCalledTimes(1);
  });

  it('reports the picked date and closes', () => {
    const props = buildProps();
    render(<NativeDateTimePicker {...props} />);

    dialog.open.mock.lastCall?.[0].onValueChange?.(EVENT, PICKED_INSTANT);

    expect(props.onChange).toHaveBeenCalledWith('2027-01-09');
    expect(props.onClose).toHaveBeenCalledTimes(1);
  });

  it('dismisses the dialog on unmount', () => {
    render(<NativeDateTimePicker {...buildProps()} />).unmount();

    expect(dialog.dismiss).toHaveBeenCalledWith('date');
  });
});

describe('on iOS', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

  it('reports the picked time and stays open', () => {
    const props = buildProps({ mode: 'time', value: '09:00' });
    render(<NativeDateTimePicker {...props} />);

    jest.mocked(RNDateTimePicker).mock.lastCall?.[0].onValueChange?.(EVENT, PICKED_INSTANT);

    expect(props.onChange).toHaveBeenCalledWith('18:45');
    expect(props.onClose).not.toHaveBeenCalled();
  });
});
