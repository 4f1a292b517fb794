import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildErrorResponse, mockApi, renderWithProviders } from '../../../jest/render';
import { StackNavigator } from '../../navigation/StackNavigator';
import { verificationRoutes } from './routes';

const TOKEN = 'current-token';
const VERIFICATION = { status: 'none', details: null, photos: [] };
const DRAFT_VALUES = {
  doc_type: 'id_card',
  doc_number: 'AA1234567',
  personal_code: '5KX8M2T',
  first_name: 'Aysel',
  last_name: 'Məmmədova',
  birth_date: '1994-03-14',
};

const DatePicker = () => null;

async function renderForm({ draft = null, routes } = {}) {
  const secureStore = {
    getItem: async () => JSON.stringify(draft),
    setItem: jest.fn(),
    deleteItem: jest.fn(),
  };
  mockApi({ 'GET /kyc/status': VERIFICATION, ...routes });
  renderWithProviders(<StackNavigator routes={verificationRoutes} />, {
    adapters: { secureStore, datePicker: { DatePicker } },
    session: { status: 'onboarding', token: TOKEN },
  });
  await screen.findByLabelText('First name');
  return secureStore;
}

test('restores what this session typed', async () => {
  await renderForm({ draft: { token: TOKEN, values: DRAFT_VALUES } });

  expect(screen.getByLabelText('First name')).toHaveDisplayValue('Aysel');
});

test('starts clean when the draft is from before a reinstall', async () => {
  await renderForm({ draft: { token: 'earlier-token', values: DRAFT_VALUES } });

  expect(screen.getByLabelText('First name')).toHaveDisplayValue('');
});

test('deletes the draft once the server has the details', async () => {
  const secureStore = await renderForm({
    draft: { token: TOKEN, values: DRAFT_VALUES },
    routes: { 'PUT /kyc/details': { ...VERIFICATION, details: DRAFT_VALUES } },
  });

  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));

  await screen.findByText('Confirm it’s you');
  expect(secureStore.deleteItem).toHaveBeenCalled();
});

test('keeps the day of a birth date picked at midnight', async () => {
  const secureStore = await renderForm();

  await act(() => screen.UNSAFE_getByType(DatePicker).props.onSelect(new Date(2000, 4, 15)));

  expect(secureStore.setItem.mock.lastCall[1]).toContain('"birth_date":"2000-05-15"');
});

test('shows the server’s age refusal beside the birth date', async () => {
  const details = { json: { birth_date: ['Must be 18+'] } };
  await renderForm({
    draft: { token: TOKEN, values: DRAFT_VALUES },
    routes: { 'PUT /kyc/details': () => buildErrorResponse(422, 'validation_failed', details) },
  });

  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));

  expect(await screen.findByText('Must be 18+')).toBeOnTheScreen();
});
