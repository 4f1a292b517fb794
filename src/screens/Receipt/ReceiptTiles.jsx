import { useNavigation } from '@react-navigation/native';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionTile } from '../../components';
import { useReceiptDocument } from '../../features/documents/useReceiptDocument';
import { useShareDocument } from '../../features/documents/useShareDocument';
import { useIsOnline } from '../../hooks/useIsOnline';

export function ReceiptTiles({ transaction, tiles }) {
  const { t } = useTranslation('receipt');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { shareDocument, isSharing } = useShareDocument(useReceiptDocument(transaction));

  return (
    <View className="flex-row gap-2">
      <ActionTile
        icon={Share}
        label={t('actions.share')}
        isDisabled={isSharing}
        onPress={shareDocument}
      />
      {tiles.map(({ name, icon, route, params, needsConnection }) => (
        <ActionTile
          key={name}
          icon={icon}
          label={t(`actions.${name}`)}
          isDisabled={needsConnection && !isOnline}
          onPress={() => navigation.navigate(route, params)}
        />
      ))}
    </View>
  );
}
