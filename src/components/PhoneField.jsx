import { useTranslation } from 'react-i18next';

import { COUNTRY_CODE, findPhoneNumberProblem, formatPhoneInput } from '../utils/phone';
import { TextField } from './TextField';

/** Explains a wrong number at once, and an incomplete one only when `isSubmitted`. */
export function PhoneField({ value, onChangeText, error, isSubmitted = false, ...fieldProps }) {
  const { t } = useTranslation();
  const problem = findPhoneNumberProblem(value);
  const isStillTyping =
    problem === 'too_short' || '+994'.startsWith(value) || '00994'.startsWith(value);
  const isProblemShown = problem && (isSubmitted || !isStillTyping);
  return (
    <TextField
      label={t('phone.label')}
      prefix={value.startsWith('+') ? undefined : COUNTRY_CODE}
      placeholder="00 000 00 00"
      keyboardType="phone-pad"
      value={value}
      onChangeText={(text) => onChangeText(formatPhoneInput(text))}
      error={isProblemShown ? t(`phone.problems.${problem}`) : error}
      {...fieldProps}
    />
  );
}
