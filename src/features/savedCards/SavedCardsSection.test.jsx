import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildErrorResponse, mockApi, renderWithProviders } from '../../../jest/render';
import { SavedCardsSection } from './SavedCardsSection';

const CARD = { id: 'card-1', purpose: 'topup', masked_pan: '•••• 7730', label: 'Salary card' };

function renderSection(routes) {
  mockApi({ 'GET /saved-cards': [CARD], ...routes });
  renderWithProviders(<SavedCardsSection />);
}

async function pressButton(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

test('says how to save a card when there is none', async () => {
  renderSection({ 'GET /saved-cards': [] });

  expect(await screen.findByText('No saved cards')).toBeOnTheScreen();
});

test('sends the new name of a card', async () => {
  const renameCard = jest.fn(() => CARD);
  renderSection({ 'PATCH /saved-cards/card-1': renameCard });
  await pressButton('Rename card •••• 7730');

  await act(async () =>
    fireEvent.changeText(screen.getByLabelText('Card name (optional)'), 'Savings'),
  );
  await pressButton('Save');

  await waitFor(() => expect(renameCard).toHaveBeenCalledWith({ label: 'Savings' }));
});

test('removes a deleted card from the list', async () => {
  const cards = [CARD];
  renderSection({ 'GET /saved-cards': cards, 'DELETE /saved-cards/card-1': () => cards.pop() });
  await pressButton('Delete card •••• 7730');

  await pressButton('Delete');

  expect(await screen.findByText('No saved cards')).toBeOnTheScreen();
});

test('shows a failed deletion', async () => {
  renderSection({ 'DELETE /saved-cards/card-1': buildErrorResponse(500, 'internal_error') });
  await pressButton('Delete card •••• 7730');

  await pressButton('Delete');

  expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
});
