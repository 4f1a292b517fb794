import { useNavigation } from '@react-navigation/native';
import Gift from 'lucide-react-native/icons/gift';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { selectCashbackExplanation } from './cashbackExplanation';

/** The explanation of the cashback, and the screens that relate to the transaction. */
export function ReceiptLinks({ transaction }) {
  const { t } = useTranslation('receipt');
  const { formatMoney, formatMonth, formatRate } = useFormat();
  const navigation = useNavigation();
  const { id, type, bonus_month, original_id, partner_id } = transaction;
  const explanation = selectCashbackExplanation(transaction);

  return (
    <RowGroup>
      {explanation && (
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
      {type === 'cashback' && bonus_month && (
        <ListRow
          icon={Gift}
          title={t('links.earningPayments')}
          onPress={() =>
            navigation.push('TransactionList', {
              title: formatMonth(bonus_month),
              filters: { bonus_month },
            })
          }
        />
      )}
      {original_id && (
        <ListRow
          icon={ReceiptText}
          title={t('links.original')}
          onPress={() => navigation.push('Receipt', { transactionId: original_id })}
        />
      )}
      {partner_id && (
        <ListRow
          icon={Store}
          title={t('links.partner')}
          subtitle={transaction.counterparty}
          onPress={() => navigation.navigate('Partner', { partnerId: partner_id })}
        />
      )}
      <ListRow
        icon={MessagesSquare}
        title={t('links.help')}
        onPress={() => navigation.navigate('SupportChat', { transactionId: id })}
      />
    </RowGroup>
  );
}
