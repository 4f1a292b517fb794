import {
  filterPartners,
  indexPartners,
  listTopPartners,
  locatePartners,
  sortPartners,
} from './catalog';
import { SEARCH_KEY_BY_CATEGORY } from './categorySearchKeys';

const POSITION = { lat: 40.37, lng: 49.84 };

const buildBranch = (district, lat) => ['Sülh küç. 1', district, lat, 49.84, 0, 0];
const buildItem = (name, category, rateBp, branches) => ({
  id: name,
  name,
  category,
  rate_bp: rateBp,
  branches,
});

const PARTNERS = indexPartners(
  [
    buildItem('Şəfa', 'pharmacy', 800, [buildBranch('Xətai', 40.5), buildBranch('Səbail', 40.371)]),
    buildItem('İpək Geyim', 'clothing', 1200, [buildBranch('Xətai', 40.4)]),
    buildItem('Xəzri', 'fuel', 800, [buildBranch('Nəsimi', 40.39)]),
    buildItem('Çay Evi', 'restaurant', 500, [buildBranch('Nəsimi', 40.38)]),
  ],
  SEARCH_KEY_BY_CATEGORY,
);

const listNames = (partners) => partners.map(({ name }) => name);
const searchPartnerNames = (criteria) =>
  listNames(filterPartners(PARTNERS, { searchText: '', filter: 'all', ...criteria }));

test.each([
  ['IPEK', 'İpək Geyim'],
  [' geyim  ipək ', 'İpək Geyim'],
  ['Khazri', 'Xəzri'],
  ['чай', 'Çay Evi'],
  ['pharm', 'Şəfa'],
  ['аптека', 'Şəfa'],
  ['benzin', 'Xəzri'],
])('search %j finds %s', (searchText, expectedName) => {
  expect(searchPartnerNames({ searchText })).toEqual([expectedName]);
});

test('search for punctuation alone finds nothing', () => {
  expect(searchPartnerNames({ searchText: '%(' })).toEqual([]);
});

test('a category keeps only its partners', () => {
  expect(searchPartnerNames({ filter: 'fuel' })).toEqual(['Xəzri']);
});

test('the saved filter keeps only saved partners', () => {
  expect(searchPartnerNames({ filter: 'saved', savedIds: new Set(['Şəfa']) })).toEqual(['Şəfa']);
});

test.each([
  ['name', null, ['Çay Evi', 'Xəzri', 'İpək Geyim', 'Şəfa']],
  ['distance', POSITION, ['Şəfa', 'Çay Evi', 'Xəzri', 'İpək Geyim']],
  ['rate', POSITION, ['İpək Geyim', 'Şəfa', 'Xəzri', 'Çay Evi']],
  ['rate', null, ['İpək Geyim', 'Xəzri', 'Şəfa', 'Çay Evi']],
])('sorts by %s from %j', (order, position, expectedNames) => {
  const partners = sortPartners(locatePartners(PARTNERS, { position }), order);

  expect(listNames(partners)).toEqual(expectedNames);
});

test.each([
  [2_000, ['near']],
  [90_000, ['far', 'near']],
])('with the nearest partner %d m away, the top partners are %j', (distanceM, expectedNames) => {
  const partners = [
    { name: 'near', rateBp: 600, distanceM },
    { name: 'far', rateBp: 1500, distanceM: 300_000 },
  ];

  expect(listNames(listTopPartners(partners))).toEqual(expectedNames);
});

test('a district keeps the partners that have a branch in it', () => {
  expect(listNames(locatePartners(PARTNERS, { district: 'Xətai' }))).toEqual([
    'İpək Geyim',
    'Şəfa',
  ]);
});
