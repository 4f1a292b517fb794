import Ban from 'lucide-react-native/icons/ban';
import { useTranslation } from 'react-i18next';

import { EmptyState, QueryView, Screen } from '../../components';
import { useBillers } from '../../services/billers';
import { BillStep } from './BillStep';
import { IdentifierStep } from './IdentifierStep';

/** Params: `{ billerId, subscriberNo? }`, or `{ repeat }` with an earlier bill payment. */
export function BillerFormScreen({ navigation, route }) {
  const { t } = useTranslation('payments');
  const {
    repeat,
    billerId = repeat.biller_id,
    subscriberNo = repeat?.destination ?? null,
  } = route.params;
  const query = useBillers();
  const biller = query.data?.find(({ id }) => id === billerId);

  if (!biller) {
    return (
      <Screen title={t('common:tabs.Payments')}>
        <QueryView query={query}>
          {() => <EmptyState icon={Ban} title={t('payees:errors.biller_inactive')} />}
        </QueryView>
      </Screen>
    );
  }
  if (biller.identifier_label && !subscriberNo) {
    return (
      <IdentifierStep
        biller={biller}
        onFound={(bill) =>
          navigation.push('BillerForm', { billerId, subscriberNo: bill.subscriber_no })
        }
      />
    );
  }
  return (
    <BillStep
      biller={biller}
      subscriberNo={subscriberNo}
      suggestedAmountMinor={repeat?.amount_minor}
      onDone={() => navigation.popToTop()}
    />
  );
}
