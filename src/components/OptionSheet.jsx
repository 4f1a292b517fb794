import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { View } from 'react-native';

import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { RowGroup } from './Panel';
import { Sheet } from './Sheet';

export function RadioMark({ isSelected }) {
  return <Icon icon={isSelected ? CircleCheck : Circle} tone={isSelected ? 'accent' : 'control'} />;
}

/** Picks one of `options`: `{ value, label, description, icon or leading }`. It closes on selection. */
export function OptionSheet({ options, value, onSelect, onClose, ...sheetProps }) {
  function selectOption(option) {
    onClose();
    onSelect(option.value);
  }
  return (
    <Sheet onClose={onClose} {...sheetProps}>
      <View role="radiogroup">
        <RowGroup>
          {options.map((option) => (
            <ListRow
              key={String(option.value)}
              role="radio"
              aria-checked={option.value === value}
              title={option.label}
              subtitle={option.description}
              icon={option.icon}
              leading={option.leading}
              trailing={<RadioMark isSelected={option.value === value} />}
              onPress={() => selectOption(option)}
            />
          ))}
        </RowGroup>
      </View>
    </Sheet>
  );
}
