import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildErrorResponse, mockApi, renderWithProviders } from '../../../jest/render';
import { FindableRow } from './FindableRow';

test('returns the switch to its saved value when the change is refused', async () => {
  const updatePreferences = jest.fn(() => buildErrorResponse(429, 'rate_limited'));
  mockApi({ 'GET /profile': { findable: true }, 'PATCH /profile': updatePreferences });
  await renderWithProviders(<FindableRow />);

  await fireEvent.press(await screen.findByRole('switch'));

  await waitFor(() => expect(updatePreferences).toHaveBeenCalledWith({ findable: false }));
  expect(await screen.findByRole('switch', { checked: true })).toBeOnTheScreen();
});

test('shows no switch when the setting did not load', async () => {
  mockApi({ 'GET /profile': () => buildErrorResponse(429, 'rate_limited') });

  await renderWithProviders(<FindableRow />);

  await screen.findByText('Couldn’t load. Tap to retry');
  expect(screen.queryByRole('switch')).toBeNull();
});
