import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconTile, ListRow } from '../../components';
import { getBillerStyle } from '../../constants/categories';
import { useIsOnline } from '../../hooks/useIsOnline';

export function BillerRow({ biller }) {
  const { i18n } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();

  function openBiller() {
    if (biller.category === 'mobile') navigation.navigate('MobileTopUp');
    else navigation.navigate('BillerForm', { billerId: biller.id });
  }
  return (
    <ListRow
      leading={<IconTile {...getBillerStyle(biller)} />}
      title={biller.name}
      subtitle={biller.description[i18n.language]}
      isDisabled={!isOnline}
      onPress={openBiller}
    />
  );
}
