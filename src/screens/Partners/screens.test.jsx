import { fireEvent, screen } from '@testing-library/react-native';

import { buildErrorResponse, mockApi, renderWithProviders } from '../../../jest/render';
import { StackNavigator } from '../../navigation/StackNavigator';
import { PartnerScreen } from './PartnerScreen';
import { PartnersScreen } from './PartnersScreen';

jest.mock('expo-haptics');

const adapters = { location: { getAccess: async () => 'undetermined' } };

const buildItem = (index) => ({
  id: `partner-${index}`,
  name: `Market ${index}`,
  category: 'supermarket',
  rate_bp: 700,
  base_rate_bp: 500,
  example_minor: 350,
  branches: [['Sülh küç. 1', 'Səbail', 40.37, 49.84, 0, 0]],
});

function renderScreen(Screen, { partnerCount = 1, partnerId, routes }) {
  const items = Array.from({ length: partnerCount }, (_, index) => buildItem(index));
  mockApi({
    'GET /partners': { example_amount_minor: 5000, highest_base_rate_bp: 500, items },
    'GET /saved-partners': { partner_ids: [] },
    ...routes,
  });
  const Route = (props) => <Screen {...props} route={{ params: { partnerId } }} />;
  renderWithProviders(<StackNavigator routes={{ Route }} />, { adapters });
}

test('mounts a screenful of rows out of 2,000 partners', async () => {
  renderScreen(PartnersScreen, { partnerCount: 2000 });

  expect((await screen.findAllByTestId('partner-row')).length).toBeLessThan(20);
});

test('says that partners are coming when the catalog is empty', async () => {
  renderScreen(PartnersScreen, { partnerCount: 0 });

  expect(await screen.findByText('Partners are coming soon')).toBeOnTheScreen();
});

test('explains a partner that has left the catalog', async () => {
  renderScreen(PartnerScreen, { partnerId: 'removed' });

  expect(await screen.findByText('No longer a partner')).toBeOnTheScreen();
});

test('says when no cashback is left this month', async () => {
  const earnings = { purchase_count: 0, earned_minor: 0, cashback_left_minor: 0 };
  const routes = { 'GET /partners/partner-0/earnings': earnings };

  renderScreen(PartnerScreen, { partnerId: 'partner-0', routes });

  expect(await screen.findByText(/reached this month’s cashback limit/)).toBeOnTheScreen();
});

test('undoes the heart when saving fails', async () => {
  let sendResponse;
  const response = new Promise((resolve) => (sendResponse = resolve));
  const routes = { 'PUT /saved-partners/partner-0': () => response };
  renderScreen(PartnerScreen, { partnerId: 'partner-0', routes });
  fireEvent.press(await screen.findByRole('button', { name: 'Save partner' }));
  await screen.findByRole('button', { name: 'Remove from saved' });

  sendResponse(buildErrorResponse(500, 'internal_error'));

  expect(await screen.findByRole('button', { name: 'Save partner' })).toBeOnTheScreen();
});
