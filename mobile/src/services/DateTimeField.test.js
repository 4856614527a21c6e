import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { renderWithProviders } from '../../testing/renderWithProviders';
import DateTimeField from './DateTimeField';

const pickDate = Platform.select({
  ios: (date) => {
    fireEvent.press(screen.getByText('Start'));
    fireEvent(screen.getByLabelText('Start'), 'valueChange', {}, date);
  },
  android: (date) => {
    DateTimePickerAndroid.open.mockImplementation(({ onValueChange }) => onValueChange({}, date));
    fireEvent.press(screen.getByText('Start'));
  },
});

test('reports the value chosen in the system picker', async () => {
  const handleChange = jest.fn();
  const pickedDate = new Date(2030, 0, 1, 9, 30);
  await renderWithProviders(
    <DateTimeField label="Start" mode="time" value={new Date()} onChange={handleChange} />,
  );

  pickDate(pickedDate);

  expect(handleChange).toHaveBeenCalledWith(pickedDate);
});
