import { useNavigation } from '@react-navigation/native';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionTile } from '../../components';
import { useIsOnline } from '../../hooks/useIsOnline';

const ICON_BY_ROUTE = {
  TopUp: Plus,
  Transfer: ArrowUpRight,
  Payments: FileText,
  MobileTopUp: Smartphone,
};

export function QuickActions() {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  return (
    <View className="flex-row gap-2">
      {Object.entries(ICON_BY_ROUTE).map(([routeName, icon]) => (
        <ActionTile
          key={routeName}
          icon={icon}
          label={t(`actions.${routeName}`)}
          isDisabled={!isOnline}
          onPress={() => navigation.navigate(routeName)}
        />
      ))}
    </View>
  );
}
