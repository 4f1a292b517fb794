import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { EmptyState, QueryView, RowGroupItem, Screen, useListContentStyle } from '../../components';
import { BILLER_CATEGORY_STYLES } from '../../constants/categories';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useBillers } from '../../services/billers';
import { BillerRow } from './BillerRow';

export function BillerListScreen({ navigation, route }) {
  const { t } = useTranslation('payments');
  const { category } = route.params;
  const query = useBillers();
  const contentStyle = useListContentStyle();
  const refreshControl = useRefreshControl(query.refetch);
  const billers = query.data?.filter((biller) => biller.category === category) ?? [];

  const emptyState = (
    <EmptyState
      icon={BILLER_CATEGORY_STYLES[category].icon}
      title={t('emptyCategoryTitle')}
      description={t('emptyCategoryDescription')}
      actionLabel={t('common:actions.contactSupport')}
      onAction={() => navigation.navigate('Support')}
    />
  );
  return (
    <Screen title={t(`common:billerCategories.${category}`)} isScrollable={false}>
      <FlatList
        data={billers}
        contentContainerStyle={contentStyle}
        refreshControl={refreshControl}
        renderItem={({ item, index }) => (
          <RowGroupItem isFirst={index === 0} isLast={index === billers.length - 1}>
            <BillerRow biller={item} />
          </RowGroupItem>
        )}
        ListEmptyComponent={<QueryView query={query}>{() => emptyState}</QueryView>}
      />
    </Screen>
  );
}
