import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Picker as NativePicker } from '@react-native-picker/picker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import '../../i18n';
import { AndroidDatePicker } from './AndroidDatePicker';
import { IosDatePicker } from './IosDatePicker';
import { Picker } from './Picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};
const OPTIONS = [
  { value: 1, label: 'January' },
  { value: 2, label: 'February' },
];
const onChange = jest.fn();
const onDismiss = jest.fn();

const renderView = element =>
  render(<SafeAreaProvider initialMetrics={METRICS}>{element}</SafeAreaProvider>);
const pressButton = name => fireEvent.press(screen.getByRole('button', { name }));

beforeEach(() => jest.clearAllMocks());

describe('AndroidDatePicker', () => {
  const getDialogOptions = () => DateTimePickerAndroid.open.mock.calls[0][0];

  it('reports the local calendar date', () => {
    render(<AndroidDatePicker value="2027-03-01" onChange={onChange} />);
    getDialogOptions().onValueChange({}, new Date(2027, 2, 28, 23, 30));
    expect(onChange).toHaveBeenCalledWith('2027-03-28');
  });

  it('reports a dismissed dialog', () => {
    render(<AndroidDatePicker value="2027-03-01" onDismiss={onDismiss} />);
    getDialogOptions().onDismiss();
    expect(onDismiss).toHaveBeenCalledTimes(1);
  });

  it('does not reopen the dialog when a callback changes', () => {
    render(<AndroidDatePicker value="2027-03-01" onChange={onChange} />);
    screen.rerender(<AndroidDatePicker value="2027-03-01" onChange={jest.fn()} />);
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });
});

describe('IosDatePicker', () => {
  const selectDate = date =>
    fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, date);

  it('reports the selected date on Done', () => {
    renderView(<IosDatePicker value="2027-03-01" onChange={onChange} />);
    selectDate(new Date(2027, 3, 5));
    pressButton('Done');
    expect(onChange.mock.calls).toEqual([['2027-04-05']]);
  });

  it('discards the selected date on Cancel', () => {
    renderView(<IosDatePicker value="2027-03-01" onChange={onChange} onDismiss={onDismiss} />);
    selectDate(new Date(2027, 3, 5));
    pressButton('Cancel');
    expect(onDismiss).toHaveBeenCalledTimes(1);
    expect(onChange).not.toHaveBeenCalled();
  });

  it('clamps the initial value to minimumDate', () => {
    renderView(<IosDatePicker value="2027-03-01" minimumDate="2027-03-10" onChange={onChange} />);
    pressButton('Done');
    expect(onChange).toHaveBeenCalledWith('2027-03-10');
  });
});

describe('Picker', () => {
  it('reports the value of the option with its original type', () => {
    render(<Picker value={1} options={OPTIONS} onChange={onChange} />);
    fireEvent(screen.UNSAFE_getByType(NativePicker), 'valueChange', '2', 1);
    expect(onChange).toHaveBeenCalledWith(2);
  });
});
