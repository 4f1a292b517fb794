import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useAdapters } from '../../context/AdaptersContext';

export const POSITION_TIMEOUT_MS = 10_000;

const ACCESS_KEY = ['location', 'access'];
const POSITION_KEY = ['location', 'position'];
// The phone answers offline too. Its settings may change while the app is in the background.
const DEVICE_QUERY = { networkMode: 'always', retry: false, refetchOnWindowFocus: 'always' };

function getPositionBeforeTimeout(location) {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`No position within ${POSITION_TIMEOUT_MS} ms`)),
      POSITION_TIMEOUT_MS,
    );
    location
      .getPosition()
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

function getStatus(accessQuery, positionQuery) {
  if (accessQuery.data === undefined) return accessQuery.isError ? 'unavailable' : 'checking';
  if (accessQuery.data !== 'granted') return accessQuery.data;
  if (positionQuery.data) return 'ready';
  return positionQuery.isError && !positionQuery.isFetching ? 'unavailable' : 'locating';
}

/**
 * The user's position, which stays in memory on the phone. Only `requestAccess` shows a prompt.
 * `status` is checking, undetermined, denied, blocked, off, locating, unavailable or ready.
 */
export function useLocation() {
  const { location } = useAdapters();
  const queryClient = useQueryClient();
  const accessQuery = useQuery({
    queryKey: ACCESS_KEY,
    queryFn: location.getAccess,
    ...DEVICE_QUERY,
  });
  const positionQuery = useQuery({
    queryKey: POSITION_KEY,
    queryFn: () => getPositionBeforeTimeout(location),
    enabled: accessQuery.data === 'granted',
    ...DEVICE_QUERY,
  });
  const status = getStatus(accessQuery, positionQuery);

  return {
    status,
    position: status === 'ready' ? positionQuery.data : null,
    async requestAccess() {
      const access = await location.requestAccess();
      queryClient.setQueryData(ACCESS_KEY, access);
      return access;
    },
    refresh: () => queryClient.invalidateQueries({ queryKey: ['location'] }),
    openSettings: () => location.openSettings(),
  };
}
