import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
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
  // The library's component would reset the dialog to `value` at each render of its owner.
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      startOnYearSelection: true,
      value,
      minimumDate,
      maximumDate,
      onValueChange: (event, date) => onSelect(date),
      onDismiss: onClose,
    }),
  );
  useEffect(() => {
    if (!isVisible) return undefined;
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, [isVisible]);
  return null;
}

/** `DatePicker` takes and returns Dates in the phone's time zone. Its owner hides it on select. */
export const datePicker = { DatePicker: Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker };
