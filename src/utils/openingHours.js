import { toBakuDate } from './dates';

const MINUTES_PER_DAY = 24 * 60;
const CLOSING_SOON_MINUTES = 60;

const countMinutesBetween = (startMinute, endMinute) =>
  (endMinute - startMinute + MINUTES_PER_DAY) % MINUTES_PER_DAY;

function formatMinuteOfDay(minute) {
  return [Math.floor(minute / 60), minute % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

/**
 * Returns `{ state, time }` at `now`, where `time` is the next opening or closing in Baku. Hours
 * are minutes after midnight, and may run past midnight.
 * @returns {{ state: 'allDay' | 'open' | 'closingSoon' | 'closed', time?: string }}
 */
export function getOpeningStatus({ opensMinute, closesMinute }, now) {
  if (opensMinute === closesMinute) return { state: 'allDay' };
  const bakuDate = toBakuDate(now);
  const minute = bakuDate.getHours() * 60 + bakuDate.getMinutes();
  const minutesLeft =
    countMinutesBetween(opensMinute, closesMinute) - countMinutesBetween(opensMinute, minute);
  if (minutesLeft <= 0) return { state: 'closed', time: formatMinuteOfDay(opensMinute) };
  return {
    state: minutesLeft <= CLOSING_SOON_MINUTES ? 'closingSoon' : 'open',
    time: formatMinuteOfDay(closesMinute),
  };
}
