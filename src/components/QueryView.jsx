import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { useErrorText } from '../hooks/useErrorText';
import { EmptyState } from './EmptyState';
import { SkeletonRows } from './Skeleton';

/** Renders `children(data)` whenever `query` has data, else its offline, error or loading state. */
export function QueryView({ query, skeleton = <SkeletonRows />, children }) {
  const { t } = useTranslation();
  const getErrorText = useErrorText();

  if (query.data !== undefined) return children(query.data);
  if (query.isPaused) {
    return (
      <EmptyState
        icon={WifiOff}
        title={t('states.offlineTitle')}
        description={t('states.offlineDescription')}
      />
    );
  }
  if (query.isError && !query.isFetching) {
    return (
      <EmptyState
        icon={CloudAlert}
        title={t('states.errorTitle')}
        description={getErrorText(query.error)}
        actionLabel={t('actions.retry')}
        onAction={query.refetch}
      />
    );
  }
  return skeleton;
}
