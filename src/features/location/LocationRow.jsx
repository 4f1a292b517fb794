import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Navigation from 'lucide-react-native/icons/navigation';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { IconButton, ListRow, RowGroup } from '../../components';
import { useLocation } from './useLocation';

/** Opens a `LocationSheet`. It shows the chosen district, and is hidden when a position suffices. */
export function LocationRow({ district, onPress, onClearDistrict }) {
  const { t } = useTranslation('location');
  const { status } = useLocation();

  if (district) {
    const clearButton = (
      <IconButton icon={X} label={t('clearDistrict')} isPlain onPress={onClearDistrict} />
    );
    return (
      <RowGroup>
        <ListRow
          icon={MapPin}
          iconTone="accent"
          title={district}
          subtitle={t('changeDistrict')}
          action={clearButton}
          onPress={onPress}
        />
      </RowGroup>
    );
  }
  if (status === 'ready' || status === 'checking') return null;

  const isInvitation = status === 'undetermined';
  return (
    <RowGroup>
      <ListRow
        icon={isInvitation || status === 'locating' ? Navigation : MapPinOff}
        iconTone="info"
        title={t(isInvitation ? 'prompt' : `titles.${status}`)}
        subtitle={t(isInvitation ? 'promptHint' : 'districtHint')}
        onPress={onPress}
      />
    </RowGroup>
  );
}
