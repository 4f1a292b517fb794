import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { StatusMark, Text } from '../../components';
import { EarningBadge } from '../../features/payment/EarningBadge';
import { isAmountVoid, STATUS_TONES } from '../../features/transactions/statuses';
import { TransactionIcon } from '../../features/transactions/TransactionIcon';
import { formatDestination } from '../../features/transactions/useReceiptRows';
import { useTransactionText } from '../../features/transactions/useTransactionText';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormat } from '../../hooks/useFormat';
import { useIsCompact } from '../../hooks/useIsCompact';

const STATUS_ICONS = { pending: Clock, completed: Check, failed: X, reversed: Undo2 };
const SMALL_MARK_SIZE = 76;

function useHeadlineText(transaction) {
  const { t } = useTranslation('receipt');
  const { getCategory, getTitle } = useTransactionText();
  const { type, status, counterparty } = transaction;

  if (status !== 'completed' || type === 'purchase') return getTitle(transaction);
  if (type === 'cashback') return t('headlines.cashback', { month: getCategory(transaction) });
  // The counterparty of a number that has no nickname is the number itself.
  const isUnnamed = type === 'mobile' && counterparty === formatDestination(transaction);
  return t(isUnnamed ? 'headlines.unnamedMobile' : `headlines.${type}`, { name: counterparty });
}

export function ReceiptHeadline({ transaction, isNew }) {
  const { formatMoney } = useFormat();
  const { getStatusLabel } = useTransactionText();
  const headline = useHeadlineText(transaction);
  const isLarge = !useIsCompact() && isNew;
  const { status, amount_minor, is_credit } = transaction;
  const isVoid = isAmountVoid(transaction);
  useAnnouncement(isNew ? `${getStatusLabel(transaction)}. ${headline}` : null);

  return (
    <View className={`items-center gap-1 pb-2 ${isLarge ? 'pt-6' : 'pt-1'}`}>
      {isNew || status !== 'completed' ? (
        <StatusMark
          icon={STATUS_ICONS[status]}
          tone={STATUS_TONES[status]}
          size={isLarge ? undefined : SMALL_MARK_SIZE}
        />
      ) : (
        <TransactionIcon transaction={transaction} size={SMALL_MARK_SIZE} />
      )}
      <Text role="heading" tone="muted" className="px-4 pt-2 text-center">
        {headline}
      </Text>
      <Text
        variant="display"
        tone={isVoid ? 'muted' : 'text'}
        numberOfLines={1}
        adjustsFontSizeToFit
        className={isVoid ? 'line-through' : ''}
      >
        {formatMoney(amount_minor, { isSigned: is_credit && !isVoid })}
      </Text>
      <EarningBadge earning={transaction} />
    </View>
  );
}
