import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useIsOnline } from '../../hooks/useIsOnline';

const DEBOUNCE_MS = 200;

/**
 * Asks the server about the payment `request` (null while the form is incomplete) once typing
 * pauses. `request` becomes part of the query key, so it must hold no card number.
 *
 * Returns `{ quote, problem, isReady, isLoading, refetch }`. `problem` is the refusal or the
 * request's error. `quote` can describe the previous request while `isLoading`.
 */
export function useQuote(name, request, fetchQuote) {
  const isOnline = useIsOnline();
  const requestText = JSON.stringify(request);
  const isSettled = useDebouncedValue(requestText, DEBOUNCE_MS) === requestText;
  const query = useQuery({
    // Under 'account', so that a change of the balance or the card refreshes it.
    queryKey: ['account', 'quote', name, request],
    queryFn: () => fetchQuote(request),
    enabled: request !== null && isSettled,
    placeholderData: keepPreviousData,
    staleTime: 0,
    gcTime: 0,
  });

  if (request === null) return { isReady: false, isLoading: false };
  const isCurrent = query.isSuccess && !query.isPlaceholderData;
  const problem = query.error ?? query.data?.refusal ?? undefined;
  return {
    quote: query.data,
    problem,
    isReady: isOnline && isCurrent && !problem,
    isLoading: isOnline && !isCurrent && !query.isError,
    refetch: query.refetch,
  };
}
