import { FormikProvider, useFormik } from 'formik';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, ErrorNotice, FormTextField, IconTile, Screen, Text } from '../../components';
import { MAX_NICKNAME_LENGTH, nicknameSchema } from '../../features/payees/payeeSchemas';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useAccount } from '../../services/account';
import { useSavePayee } from '../../services/payees';
import { formatPhoneNumber } from '../../utils/phone';

/** A schedule belongs to a saved number, so the number of `topUp` is named first. */
export function UnsavedNumberForm({ topUp }) {
  const { t } = useTranslation('mobile');
  const isOnline = useIsOnline();
  const savePayee = useSavePayee();
  const isOwn = useAccount().data?.holder.phone === topUp.destination;
  const form = useFormik({
    initialValues: { nickname: isOwn ? t('save.ownNickname') : '' },
    validationSchema: nicknameSchema,
    onSubmit: ({ nickname }) =>
      savePayee.mutate({ biller_id: topUp.biller_id, subscriber_no: topUp.destination, nickname }),
  });
  const footer = (
    <Button
      label={t('common:actions.continue')}
      isDisabled={!isOnline}
      isLoading={savePayee.isPending}
      onPress={form.submitForm}
    />
  );

  return (
    <Screen title={t('payees:autopay.mobile.title')} footer={footer}>
      <View className="items-center gap-1 py-2">
        <IconTile icon={CalendarSync} tone="accent" size={72} />
        <Text role="heading" variant="subtitle" className="mt-2 text-center">
          {formatPhoneNumber(topUp.destination)}
        </Text>
        <Text tone="muted" className="px-4 text-center">
          {t('save.beforeSchedule')}
        </Text>
      </View>
      <FormikProvider value={form}>
        <FormTextField
          name="nickname"
          label={t('payees:nickname.label')}
          maxLength={MAX_NICKNAME_LENGTH}
          autoCapitalize="sentences"
          returnKeyType="next"
          onSubmitEditing={form.submitForm}
        />
      </FormikProvider>
      <ErrorNotice error={savePayee.error} />
    </Screen>
  );
}
