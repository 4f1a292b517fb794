import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Plus from 'lucide-react-native/icons/plus';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sparkles from 'lucide-react-native/icons/sparkles';

/** In display order. Names are at `typeGroups.<key>` in the history namespace. */
export const TYPE_GROUP_ICONS = {
  purchases: ShoppingBag,
  transfers: ArrowLeftRight,
  top_ups: Plus,
  bills: ReceiptText,
  mobile: Smartphone,
  cashback: Sparkles,
};
