import { useImperativeHandle, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { OtpInput } from 'react-native-otp-entry';

import { useTheme } from '../../context/ThemeContext';
import { extractSmsCode, SMS_CODE_LENGTH } from '../../utils/smsCode';

const buildTheme = (colors, isInvalid) => ({
  containerStyle: { gap: 8 },
  pinCodeContainerStyle: {
    flex: 1,
    height: 64,
    borderRadius: 16,
    backgroundColor: colors.surface,
    borderColor: isInvalid ? colors.danger : colors.surface,
  },
  pinCodeTextStyle: { fontFamily: 'Onest-Bold', fontSize: 26, color: colors.text },
  focusStickStyle: { height: 26 },
});

/** Six boxes with SMS autofill. `isReadOnly` ignores input but keeps the keyboard open. */
export function SmsCodeInput({ ref, onChange, isInvalid, isReadOnly }) {
  const { t } = useTranslation('auth');
  const { colors, isDark } = useTheme();
  const inputRef = useRef(null);
  const digitsRef = useRef('');

  function setDigits(digits) {
    digitsRef.current = digits;
    inputRef.current.setValue(digits);
  }
  useImperativeHandle(ref, () => ({ clear: () => setDigits('') }));

  // Replaces the library's handler, which drops a paste that contains a space.
  function handleChangeText(text) {
    const digits = extractSmsCode(text, digitsRef.current);
    if (isReadOnly || digits === digitsRef.current) return;
    setDigits(digits);
    onChange(digits);
  }

  return (
    <OtpInput
      ref={inputRef}
      numberOfDigits={SMS_CODE_LENGTH}
      hideStick={isReadOnly}
      focusColor={isInvalid ? colors.danger : colors.accent}
      theme={buildTheme(colors, isInvalid)}
      textProps={{ maxFontSizeMultiplier: 1.3 }}
      textInputProps={{
        'aria-label': t('code.label'),
        keyboardAppearance: isDark ? 'dark' : 'light',
        maxLength: undefined,
        onChangeText: handleChangeText,
      }}
    />
  );
}
