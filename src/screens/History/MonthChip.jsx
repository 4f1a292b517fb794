import { format } from 'date-fns/format';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../context/AdaptersContext';
import { useFormat } from '../../hooks/useFormat';
import { toBakuDate } from '../../utils/dates';
import { FilterChip } from './FilterChip';

const LISTED_MONTH_COUNT = 6;
const PICKER_OPTION = 'picker';

/** Picks one of `months`: a recent one from a list, an older one with the phone's date picker. */
export function MonthChip({ months, value, onSelect, hasAllTime = false }) {
  const { t } = useTranslation('history');
  const { formatMonth } = useFormat();
  const { DatePicker } = useAdapters().datePicker;
  // iOS shows one modal at a time, so the picker is 'requested' until the list has closed.
  const [pickerState, setPickerState] = useState('closed');

  const listedMonths = months.filter(
    (month, index) => index < LISTED_MONTH_COUNT || month === value,
  );
  const options = [
    hasAllTime && { value: null, label: t('filters.allMonths') },
    ...listedMonths.map((month) => ({ value: month, label: formatMonth(month) })),
    months.length > listedMonths.length && { value: PICKER_OPTION, label: t('filters.olderMonth') },
  ];

  function selectDate(date) {
    setPickerState('closed');
    onSelect(format(date, 'yyyy-MM'));
  }
  return (
    <>
      <FilterChip
        title={t('filters.month')}
        options={options.filter(Boolean)}
        value={value}
        onSelect={(option) =>
          option === PICKER_OPTION ? setPickerState('requested') : onSelect(option)
        }
        onSheetHidden={() => pickerState === 'requested' && setPickerState('open')}
      />
      <DatePicker
        isVisible={pickerState === 'open'}
        title={t('filters.pickerTitle')}
        value={toBakuDate(value ?? months[0])}
        minimumDate={toBakuDate(months.at(-1))}
        maximumDate={toBakuDate(new Date())}
        onSelect={selectDate}
        onClose={() => setPickerState('closed')}
      />
    </>
  );
}
