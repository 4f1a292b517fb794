import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Gift from 'lucide-react-native/icons/gift';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Plus from 'lucide-react-native/icons/plus';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Repeat from 'lucide-react-native/icons/repeat';
import Reply from 'lucide-react-native/icons/reply';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Store from 'lucide-react-native/icons/store';

import { useFormat } from '../../hooks/useFormat';

// An action is `{ name, icon, route, params, needsConnection }`. Its label is `actions.<name>`.

// Beside Share.
const MAX_TILE_COUNT = 2;
const REPEAT_ROUTES = {
  bill: 'BillerForm',
  card_transfer: 'Transfer',
  mobile: 'MobileTopUp',
  p2p_out: 'Transfer',
  topup_card: 'TopUp',
};
const OPEN_CARD = { name: 'openCard', icon: CreditCard, route: 'Card' };
const REMEDY_BY_REASON = {
  insufficient_balance: { name: 'topUp', icon: Plus, route: 'TopUp' },
  card_frozen: OPEN_CARD,
  contactless_disabled: OPEN_CARD,
  online_disabled: OPEN_CARD,
};

function listPaymentActions(transaction) {
  const { id, type, status, failure_reason } = transaction;
  // Repeating a pending payment could pay twice.
  if (status === 'pending') {
    const params = { transactionId: id };
    return type === 'topup_card'
      ? [{ name: 'confirm', icon: ShieldCheck, route: 'TopUpChallenge', params }]
      : [];
  }
  const params = { repeat: transaction };
  const repeatName = status === 'completed' ? 'repeat' : 'tryAgain';
  const canSchedule = type === 'mobile' && status === 'completed';
  return [
    REMEDY_BY_REASON[failure_reason],
    type in REPEAT_ROUTES && { name: repeatName, icon: Repeat, route: REPEAT_ROUTES[type], params },
    type === 'p2p_in' && { name: 'sendBack', icon: Reply, route: 'Transfer', params },
    canSchedule && { name: 'monthly', icon: CalendarSync, route: 'MobileNumber', params },
  ].filter(Boolean);
}

function listRelatedScreens({ type, bonus_month, original_id, partner_id }, monthName) {
  return [
    type === 'cashback' && {
      name: 'earningPayments',
      icon: Gift,
      route: 'TransactionList',
      params: { title: monthName, filters: { bonus_month } },
    },
    original_id && {
      name: 'original',
      icon: ReceiptText,
      route: 'Receipt',
      params: { transactionId: original_id },
    },
    partner_id && {
      name: 'partner',
      icon: Store,
      route: 'Partner',
      params: { partnerId: partner_id },
    },
  ].filter(Boolean);
}

/** Returns a receipt's actions as `{ tiles, links }`. Get help is a tile if there is room. */
export function useReceiptActions(transaction) {
  const { formatMonth } = useFormat();
  const { id, bonus_month } = transaction;
  const actions = [
    ...listPaymentActions(transaction).map((action) => ({ ...action, needsConnection: true })),
    { name: 'help', icon: MessagesSquare, route: 'SupportChat', params: { transactionId: id } },
  ];
  const relatedScreens = listRelatedScreens(transaction, bonus_month && formatMonth(bonus_month));
  return {
    tiles: actions.slice(0, MAX_TILE_COUNT),
    links: [...relatedScreens, ...actions.slice(MAX_TILE_COUNT)],
  };
}
