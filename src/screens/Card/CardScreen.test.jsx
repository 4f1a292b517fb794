import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { buildErrorResponse, mockApi, renderWithProviders } from '../../../jest/render';
import { ToastHost } from '../../components';
import { CardScreen } from './CardScreen';

const CARD = {
  masked_pan: '•••• 4821',
  expiry: '01/31',
  holder_name: 'AYSEL MAMMADOVA',
  status: 'active',
  wallet_added: false,
  online_enabled: true,
  contactless_enabled: true,
};
const FORMATTED_NUMBER = '4000 0012 3456 4821';

async function renderCardScreen({ card = CARD, routes = {}, provision } = {}) {
  mockApi({
    'GET /account': { card },
    'POST /card/reveal': { card_number: '4000001234564821', expiry: '01/31', cvv: '317' },
    'POST /card/wallet/payload': { payload: 'encrypted' },
    'PUT /card/wallet': { ...card, wallet_added: true },
    ...routes,
  });
  const adapters = {
    screenCapture: { block: jest.fn(), allow: jest.fn() },
    wallet: { isAvailable: async () => ({ isAvailable: true, reason: null }), provision },
  };
  renderWithProviders(
    <>
      <CardScreen route={{}} />
      <ToastHost />
    </>,
    { adapters },
  );
  await screen.findByText('Phone wallet');
  return adapters;
}

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

async function approveAction(buttonName) {
  await userEvent.press(await screen.findByRole('button', { name: buttonName }));
  for (const digit of '482915') await userEvent.press(screen.getByRole('button', { name: digit }));
}

async function revealCard() {
  await renderCardScreen();
  await approveAction('Show details');
  await screen.findByText(FORMATTED_NUMBER);
}

function changeAppState(appState) {
  const listeners = AppState.addEventListener.mock.calls.filter(([name]) => name === 'change');
  act(() => listeners.forEach(([, listener]) => listener(appState)));
}

test('keeps the details until 30 seconds are nearly up', async () => {
  await revealCard();

  await advanceTime(28_000);

  expect(screen.getByText(FORMATTED_NUMBER)).toBeOnTheScreen();
});

test('hides the details after 30 seconds', async () => {
  await revealCard();

  await advanceTime(30_000);

  expect(screen.queryByText(FORMATTED_NUMBER)).toBeNull();
});

test.each(['inactive', 'background'])('hides the details when the app is %s', async (appState) => {
  await revealCard();

  changeAppState(appState);

  expect(screen.queryByText(FORMATTED_NUMBER)).toBeNull();
});

test('blocks screenshots before any detail is shown', async () => {
  const { screenCapture } = await renderCardScreen();

  expect(screenCapture.block).toHaveBeenCalledTimes(1);
  expect(screenCapture.allow).not.toHaveBeenCalled();
});

test('allows screenshots again on leaving', async () => {
  const { screenCapture } = await renderCardScreen();

  screen.unmount();

  expect(screenCapture.allow).toHaveBeenCalledTimes(1);
});

test('moves a switch back when it cannot be saved', async () => {
  await renderCardScreen({
    routes: { 'PATCH /card': () => buildErrorResponse(500, 'internal_error') },
  });

  await userEvent.press(screen.getByRole('switch', { name: 'Online payments' }));

  expect(await screen.findByText('We couldn’t save that change')).toBeOnTheScreen();
  expect(
    await screen.findByRole('switch', { name: 'Online payments', checked: true }),
  ).toBeTruthy();
});

test('does not offer the wallet for a frozen card', async () => {
  await renderCardScreen({ card: { ...CARD, status: 'frozen' } });

  expect(screen.getByText('Unfreeze the card to add it')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add to phone wallet' })).toBeNull();
});

test('hands the server’s payload to the wallet', async () => {
  const provision = jest.fn(async () => 'added');
  await renderCardScreen({ provision });

  await approveAction('Add to phone wallet');

  expect(await screen.findByText(/^Added/)).toBeOnTheScreen();
  expect(provision).toHaveBeenCalledWith(expect.objectContaining({ payload: 'encrypted' }));
});

test('records nothing when the user cancels in the wallet', async () => {
  const provision = jest.fn(async () => 'cancelled');
  const markAdded = jest.fn();
  await renderCardScreen({ provision, routes: { 'PUT /card/wallet': markAdded } });

  await approveAction('Add to phone wallet');

  await waitFor(() => expect(provision).toHaveBeenCalled());
  await screen.findByRole('button', { name: 'Add to phone wallet', busy: false });
  expect(markAdded).not.toHaveBeenCalled();
});

test('warns when the wallet fails', async () => {
  await renderCardScreen({ provision: () => Promise.reject(new Error('Wallet failed')) });

  await approveAction('Add to phone wallet');

  expect(await screen.findByText('We couldn’t finish adding your card')).toBeOnTheScreen();
});
