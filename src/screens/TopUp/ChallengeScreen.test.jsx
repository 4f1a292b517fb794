import { fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { mockApi, renderWithProviders } from '../../../jest/render';
import { ChallengeScreen } from './ChallengeScreen';

const PENDING_TOPUP = {
  transaction: { id: 'topup-1', status: 'pending' },
  challenge_url: 'https://bank.example/3ds',
};
const webView = { Page: ({ title, ...handlers }) => <View aria-label={title} {...handlers} /> };

function renderChallenge() {
  mockApi({ 'GET /topups/topup-1': PENDING_TOPUP });
  renderWithProviders(<ChallengeScreen route={{ params: { transactionId: 'topup-1' } }} />, {
    adapters: { webView },
  });
  return screen.findByLabelText('Your bank’s page');
}

test('says that the bank’s page failed to load', async () => {
  fireEvent(await renderChallenge(), 'error');

  expect(screen.getByText('Your bank’s page didn’t open')).toBeOnTheScreen();
});

test('opens the bank’s page again on Retry', async () => {
  fireEvent(await renderChallenge(), 'error');

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(screen.getByLabelText('Your bank’s page')).toBeOnTheScreen();
});
