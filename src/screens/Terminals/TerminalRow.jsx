import Banknote from 'lucide-react-native/icons/banknote';

import { ListRow, Text } from '../../components';
import { useFormatDistance } from '../../features/location/useFormatDistance';

export function TerminalRow({ terminal, onPress }) {
  const formatDistance = useFormatDistance();
  const distance =
    terminal.distanceM === undefined ? undefined : (
      <Text variant="small" weight="semibold" isTabular>
        {formatDistance(terminal.distanceM)}
      </Text>
    );
  return (
    <ListRow
      icon={Banknote}
      iconTone="accent"
      title={terminal.name}
      subtitle={`${terminal.district} · ${terminal.address}`}
      trailing={distance}
      onPress={onPress}
    />
  );
}
