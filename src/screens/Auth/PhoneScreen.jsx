import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BackButton, Button, ErrorNotice, PhoneField, StepScreen } from '../../components';
import { normalizePhoneNumber } from '../../utils/phone';
import { useSignInDraft } from './SignInDraft';
import { useSmsCodeSender } from './useSmsCodeSender';

export function PhoneScreen({ navigation }) {
  const { t } = useTranslation('auth');
  const { phoneText, setPhoneText, setSentCode } = useSignInDraft();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { sendCode, isSending, error, clearError } = useSmsCodeSender((sentCode) => {
    setSentCode(sentCode);
    navigation.navigate('Code');
  });

  function handleChangeText(text) {
    setPhoneText(text);
    setIsSubmitted(false);
    clearError();
  }

  function submitPhone() {
    const phone = normalizePhoneNumber(phoneText);
    setIsSubmitted(true);
    if (phone && !isSending) sendCode(phone);
  }

  return (
    <StepScreen
      step={1}
      leading={<BackButton onPress={() => navigation.popTo('Welcome')} />}
      title={t('phone.title')}
      subtitle={t('phone.subtitle')}
      footer={<Button label={t('phone.send')} isLoading={isSending} onPress={submitPhone} />}
    >
      <PhoneField
        value={phoneText}
        onChangeText={handleChangeText}
        isSubmitted={isSubmitted}
        hint={error ? undefined : t('phone.hint')}
        autoFocus
        autoComplete="tel"
        returnKeyType="done"
        onSubmitEditing={submitPhone}
      />
      <ErrorNotice error={error} />
    </StepScreen>
  );
}
