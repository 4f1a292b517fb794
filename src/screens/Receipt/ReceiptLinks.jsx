import { useNavigation } from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { selectCashbackExplanation } from './cashbackExplanation';

/** The explanation of the cashback, and the screens that relate to the transaction. */
export function ReceiptLinks({ transaction, links, isNew }) {
  const { t } = useTranslation('receipt');
  const { formatMoney, formatRate } = useFormat();
  const navigation = useNavigation();
  const explanation = selectCashbackExplanation(transaction);
  // The confirm sheet has just shown the standard cashback.
  const hasExplanation = explanation !== null && !(isNew && explanation === 'standard');
  if (!hasExplanation && links.length === 0) return null;

  // `navigate` would replace this receipt's params instead of opening a second one.
  const openScreen = (route, params) =>
    route === 'Receipt' ? navigation.push(route, params) : navigation.navigate(route, params);

  return (
    <RowGroup>
      {hasExplanation && (
        <ListRow
          icon={Sparkles}
          iconTone={transaction.cashback_minor > 0 ? 'accent' : 'text'}
          title={t('rows.cashback')}
          subtitle={t(`cashback.${explanation}`, {
            rate: formatRate(transaction.cashback_rate_bp),
            amount: formatMoney(transaction.amount_minor),
          })}
          numberOfLines={0}
        />
      )}
      {links.map(({ name, icon, route, params }) => (
        <ListRow
          key={name}
          icon={icon}
          title={t(`actions.${name}`)}
          onPress={() => openScreen(route, params)}
        />
      ))}
    </RowGroup>
  );
}
