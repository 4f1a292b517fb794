import { useQueryClient } from '@tanstack/react-query';
import { fireEvent, screen } from '@testing-library/react-native';

import { buildErrorResponse, mockApi, renderWithProviders } from '../../../jest/render';
import { StackNavigator } from '../../navigation/StackNavigator';
import { TransferScreen } from './TransferScreen';

const RECIPIENT = { id: 'user-2', masked_name: 'Rəşad H.', masked_phone: '+994 70 ••• •• 77' };
const USER_TRANSFER = { type: 'p2p_out', counterparty_user_id: 'user-2', amount_minor: 1250 };
const CARD_TRANSFER = { type: 'card_transfer', saved_card_id: 'card-1', amount_minor: 1250 };

/** Renders the screen as a repeat of `repeat`. Returns a spy that receives the query client. */
function renderTransfer(repeat, routes) {
  const receiveQueryClient = jest.fn();
  function Transfer({ navigation }) {
    receiveQueryClient(useQueryClient());
    return <TransferScreen navigation={navigation} route={{ params: { repeat } }} />;
  }
  mockApi({ 'GET /saved-cards': [], 'GET /recipients/recent': [], ...routes });
  renderWithProviders(<StackNavigator routes={{ Transfer }} />);
  return receiveQueryClient;
}

async function submitCardNumber(text) {
  fireEvent.changeText(await screen.findByLabelText('Card number'), text);
  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));
}

test('prefills the recipient and the amount of a repeated transfer', async () => {
  renderTransfer(USER_TRANSFER, { 'GET /recipients/user-2': RECIPIENT });

  expect(await screen.findByText('Rəşad H.')).toBeOnTheScreen();
  expect(screen.getByTestId('amount')).toHaveTextContent('12.50 ₼');
});

test('explains that a repeated recipient has left', async () => {
  renderTransfer(USER_TRANSFER, {
    'GET /recipients/user-2': buildErrorResponse(422, 'recipient_not_found'),
  });

  expect(await screen.findByText('This person has no Zumrud account')).toBeOnTheScreen();
});

test('prefills the saved card of a repeated transfer', async () => {
  const card = { id: 'card-1', purpose: 'transfer_dest', masked_pan: '•••• 9017', label: 'Ana' };
  renderTransfer(CARD_TRANSFER, { 'GET /saved-cards': [card] });

  await screen.findByTestId('amount');

  expect(screen.getAllByText('•••• 9017').at(-1)).toBeOnTheScreen();
});

test('refuses a number that fails the Luhn check', async () => {
  renderTransfer(CARD_TRANSFER);

  await submitCardNumber('4111 1111 1111 1112');

  expect(await screen.findByText(/isn’t a valid card number/)).toBeOnTheScreen();
});

test('refuses the user’s own card beside the field', async () => {
  renderTransfer(CARD_TRANSFER, {
    'POST /recipients/by-card': buildErrorResponse(422, 'self_transfer'),
  });

  await submitCardNumber('4111 1111 1111 1111');

  expect(await screen.findByText('This is your own Zumrud card')).toBeOnTheScreen();
});

test('keeps a typed card number out of the query and mutation caches', async () => {
  const receiveQueryClient = renderTransfer(CARD_TRANSFER, {
    'POST /recipients/by-card': { masked_name: null },
  });

  await submitCardNumber('4111 1111 1111 1111');
  await screen.findByText('•••• 1111');

  const [queryClient] = receiveQueryClient.mock.lastCall;
  expect(JSON.stringify(queryClient.getQueriesData({}))).not.toContain('4111');
  expect(queryClient.getMutationCache().getAll()).toEqual([]);
});
