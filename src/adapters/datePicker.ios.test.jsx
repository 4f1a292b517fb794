import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../jest/render';
import { datePicker } from './datePicker';

jest.mock('@react-native-community/datetimepicker', () => {
  const { View } = require('react-native');
  return { __esModule: true, default: (props) => <View testID="picker" {...props} /> };
});

const PICKED_DATE = new Date(1994, 2, 14);

function renderPicker(props) {
  renderWithProviders(<datePicker.DatePicker value={new Date(2000, 0, 1)} {...props} />);
}

test('shows nothing until it is opened', () => {
  renderPicker({ isVisible: false });

  expect(screen.queryByTestId('picker')).toBeNull();
});

test('returns the confirmed date once', () => {
  const onSelect = jest.fn();
  renderPicker({ isVisible: true, onSelect });

  fireEvent(screen.getByTestId('picker'), 'valueChange', {}, PICKED_DATE);
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onSelect.mock.calls).toEqual([[PICKED_DATE]]);
});
