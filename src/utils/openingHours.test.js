import { getOpeningStatus } from './openingHours';

const DAYTIME = { opensMinute: 9 * 60, closesMinute: 18 * 60 + 30 };
const OVERNIGHT = { opensMinute: 10 * 60, closesMinute: 2 * 60 };

const getStatusAt = (hours, bakuTime) => getOpeningStatus(hours, `2027-01-10T${bakuTime}+04:00`);

test.each([
  ['08:59', 'closed', '09:00'],
  ['09:00', 'open', '18:30'],
  ['17:29', 'open', '18:30'],
  ['17:30', 'closingSoon', '18:30'],
  ['18:30', 'closed', '09:00'],
])('at %s a daytime branch is %s until %s', (bakuTime, state, time) => {
  expect(getStatusAt(DAYTIME, bakuTime)).toEqual({ state, time });
});

test.each([
  ['23:59', 'open', '02:00'],
  ['00:30', 'open', '02:00'],
  ['01:59', 'closingSoon', '02:00'],
  ['02:00', 'closed', '10:00'],
])('at %s a branch that closes after midnight is %s until %s', (bakuTime, state, time) => {
  expect(getStatusAt(OVERNIGHT, bakuTime)).toEqual({ state, time });
});

test('equal opening and closing times mean 24 hours', () => {
  expect(getStatusAt({ opensMinute: 0, closesMinute: 0 }, '04:00')).toEqual({ state: 'allDay' });
});
