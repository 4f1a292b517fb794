import { Avatar, ListRow, RowGroup } from '../../components';
import { buildUserDestination } from './destinations';

/** A destination that is a Zumrud user. The other props are those of `ListRow`. */
export function RecipientRow({ destination, ...rowProps }) {
  return (
    <ListRow
      leading={<Avatar name={destination.name} />}
      title={destination.name}
      subtitle={destination.number}
      numberOfLines={1}
      {...rowProps}
    />
  );
}

export function RecipientList({ recipients, onSelect }) {
  const destinations = recipients.map((recipient) => buildUserDestination(recipient));
  return (
    <RowGroup>
      {destinations.map((destination) => (
        <RecipientRow
          key={destination.key}
          destination={destination}
          onPress={() => onSelect(destination)}
        />
      ))}
    </RowGroup>
  );
}
