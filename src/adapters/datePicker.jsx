import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Button, Sheet } from '../components';
import { useTheme } from '../context/ThemeContext';

function IosDatePicker({ isVisible, title, value, onSelect, onClose, ...rangeProps }) {
  const { t, i18n } = useTranslation();
  const { isDark } = useTheme();
  const [spinnerDate, setSpinnerDate] = useState(null);
  const date = spinnerDate ?? value;
  return (
    <Sheet
      isVisible={isVisible}
      title={title}
      onClose={onClose}
      footer={<Button label={t('actions.done')} onPress={() => onSelect(date)} />}
    >
      <DateTimePicker
        display="spinner"
        locale={i18n.language}
        themeVariant={isDark ? 'dark' : 'light'}
        value={date}
        onValueChange={(event, newDate) => setSpinnerDate(newDate)}
        style={{ alignSelf: 'center' }}
        {...rangeProps}
      />
    </Sheet>
  );
}

function AndroidDatePicker({ isVisible, value, minimumDate, maximumDate, onSelect, onClose }) {
  if (!isVisible) return null;
  return (
    <DateTimePicker
      startOnYearSelection
      value={value}
      minimumDate={minimumDate}
      maximumDate={maximumDate}
      onValueChange={(event, date) => onSelect(date)}
      onDismiss={onClose}
    />
  );
}

/** `DatePicker` takes and returns Dates in the phone's time zone. Its owner hides it on select. */
export const datePicker = { DatePicker: Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker };
