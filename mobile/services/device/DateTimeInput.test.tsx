import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DateTimeInput } from './DateTimeInput';

jest.mock('@react-native-community/datetimepicker', () => {
  const { View } = require('react-native');
  return {
    __esModule: true,
    default: (props) => <View testID="picker" {...props} />,
    DateTimePickerAndroid: { open: jest.fn() },
  };
});

it.each([
  ['date', '2027-04-01', '2027-04-01T12:00:00.000Z', '2027-05-02'],
  ['time', '09:30', '2000-01-01T09:30:00.000Z', '23:45'],
])("the platform's %s picker works in wall-clock values", async (mode, value, opensAt, picked) => {
  const onChange = jest.fn();
  await render(
    <DateTimeInput mode={mode} value={value} onChange={onChange} label="Start" shown={value} />,
  );
  await fireEvent.press(screen.getByRole('button'));
  const picker =
    Platform.OS === 'android'
      ? DateTimePickerAndroid.open.mock.lastCall[0]
      : screen.getByTestId('picker').props;
  expect(picker).toMatchObject({ mode, timeZoneName: 'UTC', value: new Date(opensAt) });
  await act(() => picker.onValueChange({}, new Date('2027-05-02T23:45:00Z')));
  expect(onChange).toHaveBeenLastCalledWith(picked);
});
