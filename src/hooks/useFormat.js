import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDate, isThisYear, isToday, isYesterday } from '../utils/dates';
import { formatInteger, formatMoney, formatRate } from '../utils/money';

const MB_PER_GB = 1024;

function createFormatters(t, language) {
  const formatDay = (value) =>
    formatDate(value, isThisYear(value) ? 'd MMMM' : 'd MMMM yyyy', language);
  return {
    language,
    formatMoney: (amountMinor, options) => formatMoney(amountMinor, language, options),
    formatRate: (rateBp) => formatRate(rateBp, language),
    formatMegabytes: (mb) => t('units.megabytes', { value: formatInteger(mb, language) }),
    formatGigabytes: (mb) => t('units.gigabytes', { value: Math.round(mb / MB_PER_GB) }),
    formatDate: (value, pattern) => formatDate(value, pattern, language),
    formatTime: (value) => formatDate(value, 'HH:mm'),
    formatDateTime: (value) => formatDate(value, 'd MMM yyyy, HH:mm', language),
    formatDay,
    formatRelativeDay(value) {
      if (isToday(value)) return t('dates.today');
      return isYesterday(value) ? t('dates.yesterday') : formatDay(value);
    },
    formatMonth(value) {
      const name = formatDate(value, isThisYear(value) ? 'LLLL' : 'LLLL yyyy', language);
      return name[0].replace('i', 'İ').toUpperCase() + name.slice(1);
    },
  };
}

/** Returns formatters for the current language. Dates are in Baku time. */
export function useFormat() {
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  return useMemo(() => createFormatters(t, language), [t, language]);
}
