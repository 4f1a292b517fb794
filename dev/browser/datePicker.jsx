import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Sheet } from '../../src/components';
import { useTheme } from '../../src/context/ThemeContext';

const toInputValue = (date) => format(date, 'yyyy-MM-dd');

function DatePicker({ isVisible, title, value, minimumDate, maximumDate, onSelect, onClose }) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const [inputValue, setInputValue] = useState(() => toInputValue(value));
  const [min, max] = [minimumDate, maximumDate].map(toInputValue);
  const footer = (
    <Button
      label={t('actions.done')}
      isDisabled={inputValue < min || inputValue > max}
      onPress={() => onSelect(parseISO(inputValue))}
    />
  );
  return (
    <Sheet isVisible={isVisible} title={title} onClose={onClose} footer={footer}>
      <input
        type="date"
        aria-label={title}
        min={min}
        max={max}
        value={inputValue}
        onChange={(event) => setInputValue(event.target.value)}
        style={{
          padding: 18,
          border: 0,
          borderRadius: 16,
          font: '20px Onest-Medium',
          color: colors.text,
          background: colors.surface,
          colorScheme: isDark ? 'dark' : 'light',
        }}
      />
    </Sheet>
  );
}

export const datePicker = { DatePicker };
