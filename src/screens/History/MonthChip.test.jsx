import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../../jest/render';
import { Button } from '../../components';
import { MonthChip } from './MonthChip';
import { listMonths } from './months';

const DatePicker = ({ isVisible, onSelect }) =>
  isVisible && <Button label="Pick 17 February" onPress={() => onSelect(new Date(2020, 1, 17))} />;

function openMonthList(firstMonth) {
  const onSelect = jest.fn();
  renderWithProviders(
    <MonthChip months={listMonths(firstMonth, '2020-12')} value="2020-12" onSelect={onSelect} />,
    { adapters: { datePicker: { DatePicker } } },
  );
  fireEvent.press(screen.getByRole('button', { name: 'Month: December 2020' }));
  return onSelect;
}

test('needs no date picker for an account of six months', () => {
  openMonthList('2020-07');

  expect(screen.getAllByRole('radio')).toHaveLength(6);
});

test('selects the month of a date from the picker', async () => {
  const onSelect = openMonthList('2020-01');
  fireEvent.press(screen.getByRole('radio', { name: 'An earlier month…' }));

  fireEvent.press(await screen.findByRole('button', { name: 'Pick 17 February' }));

  expect(onSelect.mock.calls).toEqual([['2020-02']]);
});
