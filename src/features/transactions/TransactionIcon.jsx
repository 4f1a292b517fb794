import Ban from 'lucide-react-native/icons/ban';
import Banknote from 'lucide-react-native/icons/banknote';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Plus from 'lucide-react-native/icons/plus';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Undo2 from 'lucide-react-native/icons/undo-2';

import { Avatar, IconTile, MerchantAvatar } from '../../components';
import { BILLER_CATEGORY_STYLES } from '../../constants/categories';

const TILE_BY_TYPE = {
  bill: { icon: ReceiptText, tone: 'warning' },
  mobile: BILLER_CATEGORY_STYLES.mobile,
  card_transfer: { icon: CreditCard, tone: 'info' },
  topup_card: { icon: Plus, tone: 'accent' },
  topup_terminal: { icon: Banknote, tone: 'accent' },
  refund: { icon: Undo2, tone: 'accent' },
  cashback: { icon: Sparkles, tone: 'accent' },
};

export function TransactionIcon({ transaction, size }) {
  const { type, status, counterparty, biller_category } = transaction;
  if (status === 'failed') return <IconTile icon={Ban} tone="danger" size={size} />;
  if (type === 'purchase') return <MerchantAvatar name={counterparty} size={size} />;
  if (type === 'p2p_in' || type === 'p2p_out') return <Avatar name={counterparty} size={size} />;
  return (
    <IconTile {...(BILLER_CATEGORY_STYLES[biller_category] ?? TILE_BY_TYPE[type])} size={size} />
  );
}
