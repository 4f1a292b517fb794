import { useState } from 'react';

import { Chip, OptionSheet } from '../../components';

/** Shows the chosen one of `options`, and opens a sheet to change it. */
export function FilterChip({ title, options, value, onSelect, onSheetHidden }) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const label = options.find((option) => option.value === value)?.label;
  return (
    <>
      <Chip
        label={label}
        aria-label={`${title}: ${label}`}
        hasMenu
        isSelected={value !== null}
        onPress={() => setIsSheetVisible(true)}
        className="shrink px-4"
      />
      <OptionSheet
        isVisible={isSheetVisible}
        title={title}
        options={options}
        value={value}
        onSelect={onSelect}
        onHidden={onSheetHidden}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
