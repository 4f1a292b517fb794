import { buildReceiptState } from './useShowReceipt';

const TABS = { name: 'Tabs' };
const TRANSFER = { name: 'Transfer' };
const TOP_UP_FOR_DRAFT = { name: 'TopUp', params: { isAboveDraft: true } };

const listRouteNames = ({ routes }) => routes.map((route) => route.name);

test('replaces every screen of the payment', () => {
  const routes = [TABS, { name: 'BillerList' }, { name: 'BillerForm' }];

  expect(listRouteNames(buildReceiptState({ routes }, 'id'))).toEqual(['Tabs', 'Receipt']);
});

test('keeps the form of the payment that a top-up was opened from', () => {
  const routes = [TABS, TRANSFER, TOP_UP_FOR_DRAFT, { name: 'TopUpChallenge' }];

  const state = buildReceiptState({ routes }, 'id');

  expect(listRouteNames(state)).toEqual(['Tabs', 'Transfer', 'Receipt']);
});

test('keeps that form when the top-up is repeated from its receipt', () => {
  const { routes } = buildReceiptState({ routes: [TABS, TRANSFER, TOP_UP_FOR_DRAFT] }, 'first');

  const state = buildReceiptState({ routes: [...routes, { name: 'TopUp' }] }, 'second');

  expect(listRouteNames(state)).toEqual(['Tabs', 'Transfer', 'Receipt']);
});
