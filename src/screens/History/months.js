import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';
import { format } from 'date-fns/format';

import { useAccount } from '../../services/account';
import { toBakuDate } from '../../utils/dates';

/** Returns each month from the moment `start` to the moment `end` as YYYY-MM, newest first. */
export function listMonths(start, end) {
  return eachMonthOfInterval({ start: toBakuDate(start), end: toBakuDate(end) })
    .map((month) => format(month, 'yyyy-MM'))
    .sort()
    .reverse();
}

/** Returns the months since the account was opened, newest first. */
export function useAccountMonths() {
  const now = new Date();
  return listMonths(useAccount().data?.holder.created_at ?? now, now);
}
