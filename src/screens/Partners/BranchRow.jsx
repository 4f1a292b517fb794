import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';

import { ListRow, Text } from '../../components';
import { useFormatDistance } from '../../features/location/useFormatDistance';
import { getOpeningStatus } from '../../utils/openingHours';
import { useMinuteClock } from './useMinuteClock';

const TONE_BY_STATE = { allDay: 'accent', open: 'accent', closingSoon: 'warning', closed: 'muted' };

export function BranchRow({ branch, onPress }) {
  const { t } = useTranslation('partners');
  const formatDistance = useFormatDistance();
  const { state, time } = getOpeningStatus(branch, useMinuteClock());
  return (
    <ListRow
      testID="branch-row"
      icon={MapPin}
      title={branch.address}
      subtitle={
        <>
          {`${branch.district} · `}
          <Text variant="small" tone={TONE_BY_STATE[state]}>
            {t(`hours.${state}`, { time })}
          </Text>
        </>
      }
      trailing={
        branch.distanceM === undefined ? undefined : (
          <Text variant="small" weight="semibold">
            {formatDistance(branch.distanceM)}
          </Text>
        )
      }
      onPress={onPress}
    />
  );
}
