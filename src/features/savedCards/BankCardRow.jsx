import CreditCard from 'lucide-react-native/icons/credit-card';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components';

/** `card` has a `masked_pan` and may have a `label`. The other props are those of `ListRow`. */
export function BankCardRow({ card, ...rowProps }) {
  const { t } = useTranslation('topUp');
  return (
    <ListRow
      icon={CreditCard}
      iconTone="info"
      title={card.label ?? t('card.unnamed')}
      subtitle={card.masked_pan}
      numberOfLines={1}
      {...rowProps}
    />
  );
}
