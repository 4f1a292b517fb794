import { format } from 'date-fns/format';
import { useFormikContext } from 'formik';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectField } from '../../components';
import { useAdapters } from '../../context/AdaptersContext';
import { useFormat } from '../../hooks/useFormat';
import { toBakuDate } from '../../utils/dates';

const EARLIEST_DATE = toBakuDate('1900-01-01');
const DEFAULT_PICKER_DATE = '2000-01-01';

export function BirthDateField() {
  const { t } = useTranslation('kyc');
  const { formatDate } = useFormat();
  const { DatePicker } = useAdapters().datePicker;
  const { values, errors, submitCount, setFieldValue } = useFormikContext();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const [today] = useState(() => new Date());
  const birthDate = values.birth_date;
  const isErrorShown = errors.birth_date && (birthDate || submitCount > 0);

  function selectDate(date) {
    setIsPickerVisible(false);
    // The local fields, because in UTC a midnight in Baku is the previous day.
    setFieldValue('birth_date', format(date, 'yyyy-MM-dd'));
  }

  return (
    <>
      <SelectField
        label={t('details.birthDate')}
        value={birthDate && formatDate(birthDate, 'd MMMM yyyy')}
        placeholder={t('details.birthDatePlaceholder')}
        icon={Calendar}
        error={isErrorShown ? t(errors.birth_date) : undefined}
        onPress={() => setIsPickerVisible(true)}
      />
      <DatePicker
        isVisible={isPickerVisible}
        title={t('details.birthDate')}
        value={toBakuDate(birthDate || DEFAULT_PICKER_DATE)}
        minimumDate={EARLIEST_DATE}
        maximumDate={today}
        onSelect={selectDate}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}
