import { act, screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../../jest/render';
import { LocationRow } from './LocationRow';
import { POSITION_TIMEOUT_MS } from './useLocation';

function renderRow(access) {
  const location = {
    getAccess: async () => access,
    requestAccess: jest.fn(),
    getPosition: () => new Promise(() => {}),
  };
  renderWithProviders(<LocationRow onPress={jest.fn()} />, { adapters: { location } });
  return location;
}

test('does not prompt for the permission by itself', async () => {
  const location = renderRow('undetermined');

  await screen.findByText('See what’s near you');

  expect(location.requestAccess).not.toHaveBeenCalled();
});

test.each([
  ['denied', 'Location isn’t allowed'],
  ['blocked', 'Location isn’t allowed'],
  ['off', 'Location is switched off'],
  ['granted', 'Finding your location…'],
])('offers districts when access is %s', async (access, title) => {
  renderRow(access);

  expect(await screen.findByRole('button', { name: title })).toHaveTextContent(/Pick a district/);
});

test('gives up on a position that does not arrive', async () => {
  renderRow('granted');
  await screen.findByText('Finding your location…');

  await act(() => jest.advanceTimersByTimeAsync(POSITION_TIMEOUT_MS));

  expect(await screen.findByText('We couldn’t find you')).toBeOnTheScreen();
});
