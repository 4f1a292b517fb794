import ArrowDownAZ from 'lucide-react-native/icons/arrow-down-a-z';
import Navigation from 'lucide-react-native/icons/navigation';
import Percent from 'lucide-react-native/icons/percent';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet } from '../../components';

const ICON_BY_ORDER = { distance: Navigation, rate: Percent, name: ArrowDownAZ };

/** Choosing distance without a position calls `onLocationNeeded` once the sheet is hidden. */
export function OrderSheet({ order, onSelect, hasPosition, onLocationNeeded, ...sheetProps }) {
  const { t } = useTranslation('partners');
  const needsLocationRef = useRef(false);
  const options = Object.entries(ICON_BY_ORDER).map(([value, icon]) => ({
    value,
    icon,
    label: t(`orders.${value}.label`),
    description: value === 'distance' && !hasPosition ? t('orders.needsLocation') : undefined,
  }));

  function handleSelect(nextOrder) {
    needsLocationRef.current = nextOrder === 'distance' && !hasPosition;
    onSelect(nextOrder);
  }

  function handleHidden() {
    if (needsLocationRef.current) onLocationNeeded();
    needsLocationRef.current = false;
  }

  return (
    <OptionSheet
      title={t('orders.title')}
      options={options}
      value={order}
      onSelect={handleSelect}
      onHidden={handleHidden}
      {...sheetProps}
    />
  );
}
