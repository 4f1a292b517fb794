import { format } from 'date-fns/format';
import { az } from 'date-fns/locale/az';
import { enUS } from 'date-fns/locale/en-US';
import { ru } from 'date-fns/locale/ru';

const LOCALES = { az, en: enUS, ru };
// Azerbaijan has no daylight saving time.
const BAKU_OFFSET_MS = 4 * 60 * 60 * 1000;
const DAY_MS = 24 * 60 * 60 * 1000;
const CALENDAR_DATE_PATTERN = /^(\d{4})-(\d{2})(?:-(\d{2}))?$/;

/**
 * Returns a Date whose local fields read Baku's wall clock at `value`: a Date, a timestamp or an
 * ISO string. YYYY-MM and YYYY-MM-DD are calendar dates and are not shifted.
 */
export function toBakuDate(value) {
  const match = typeof value === 'string' && CALENDAR_DATE_PATTERN.exec(value);
  if (match) return new Date(Number(match[1]), Number(match[2]) - 1, Number(match[3] ?? 1));
  const shifted = new Date(new Date(value).getTime() + BAKU_OFFSET_MS);
  return new Date(
    shifted.getUTCFullYear(),
    shifted.getUTCMonth(),
    shifted.getUTCDate(),
    shifted.getUTCHours(),
    shifted.getUTCMinutes(),
  );
}

/** Formats `value` in Baku time with a date-fns `pattern`. */
export function formatDate(value, pattern, language = 'en') {
  const text = format(toBakuDate(value), pattern, { locale: LOCALES[language] });
  // date-fns capitalises Azerbaijani month names, which are common nouns.
  return language === 'az' ? text.replace(/İ/g, 'i').toLowerCase() : text;
}

export const getDayKey = (value) => formatDate(value, 'yyyy-MM-dd');
export const getMonthKey = (value) => formatDate(value, 'yyyy-MM');
export const isToday = (value) => getDayKey(value) === getDayKey(Date.now());
export const isYesterday = (value) => getDayKey(value) === getDayKey(Date.now() - DAY_MS);
export const isThisYear = (value) => formatDate(value, 'yyyy') === formatDate(Date.now(), 'yyyy');
