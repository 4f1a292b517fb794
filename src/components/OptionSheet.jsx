import CircleCheck from 'lucide-react-native/icons/circle-check';
import { View } from 'react-native';

import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { RowGroup } from './Panel';
import { Sheet } from './Sheet';

/** Picks one of `options`: `{ value, label, description, icon }`. It closes on selection. */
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
              trailing={option.value === value && <Icon icon={CircleCheck} tone="accent" />}
              onPress={() => selectOption(option)}
            />
          ))}
        </RowGroup>
      </View>
    </Sheet>
  );
}
