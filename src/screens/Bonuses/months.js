import { format } from 'date-fns/format';
import { subMonths } from 'date-fns/subMonths';

import { toBakuDate } from '../../utils/dates';

const CHART_MONTH_COUNT = 6;

/** Returns 'accruing', 'due' (over, and not yet paid) or 'paid'. `months[0]` is the current one. */
export function getMonthStage(month, months) {
  if (month.status === 'paid') return 'paid';
  return month === months[0] ? 'accruing' : 'due';
}

/** Returns the last calendar months, oldest first. One without a payment has zero cashback. */
export function listChartMonths(months) {
  const currentMonthDate = toBakuDate(months[0].month);
  return Array.from({ length: CHART_MONTH_COUNT }, (_, index) => {
    const key = format(subMonths(currentMonthDate, CHART_MONTH_COUNT - 1 - index), 'yyyy-MM');
    const cashbackMinor = months.find(({ month }) => month === key)?.cashback_minor ?? 0;
    return { key, cashbackMinor };
  });
}
