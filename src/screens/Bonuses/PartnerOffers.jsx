import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Notice, SectionHeader } from '../../components';
import { TopPartners, TopPartnersSkeleton } from '../../features/partners/TopPartners';
import { useLocatedPartners, usePartners } from '../../features/partners/usePartners';

export function PartnerOffers() {
  const { t } = useTranslation('bonuses');
  const navigation = useNavigation();
  const { query, partners } = usePartners();
  const locatedPartners = useLocatedPartners(partners);
  if (query.data && partners.length === 0) return null;

  return (
    <>
      <SectionHeader
        title={t('partners.title')}
        actionLabel={t('common:actions.seeAll')}
        onAction={() => navigation.navigate('Partners')}
      />
      {query.data && <TopPartners partners={locatedPartners} />}
      {!query.data && query.isFetching && <TopPartnersSkeleton />}
      {!query.data && !query.isFetching && (
        <Notice
          message={t('partners.unavailable')}
          actionLabel={t('common:actions.retry')}
          onAction={query.isPaused ? undefined : query.refetch}
        />
      )}
    </>
  );
}
