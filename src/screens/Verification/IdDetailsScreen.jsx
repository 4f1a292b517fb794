import { useNavigation } from '@react-navigation/native';
import { FormikProvider, useFormik } from 'formik';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ErrorNotice, StepScreen } from '../../components';
import { useAdapters } from '../../context/AdaptersContext';
import { useSession } from '../../features/session/SessionContext';
import { useSaveIdentityDetails, useVerification } from '../../services/kyc';
import { deleteDetailsDraft, readDetailsDraft, writeDetailsDraft } from './detailsDraft';
import { detailsSchema, EMPTY_DETAILS } from './detailsSchema';
import { IdDetailsFields } from './IdDetailsFields';
import { useOnboardingStep } from './useOnboardingStep';

function IdDetailsForm({ draft, screenProps }) {
  const { t } = useTranslation('kyc');
  const navigation = useNavigation();
  const { secureStore } = useAdapters();
  const { token } = useSession();
  const savedDetails = useVerification().data.details ?? EMPTY_DETAILS;
  const saveDetails = useSaveIdentityDetails();

  // It returns a promise, so that Formik ends the submission by itself.
  async function submitDetails(values, { resetForm, setFieldError }) {
    saveDetails.mutate(values, {
      onSuccess({ details }) {
        resetForm({ values: details });
        navigation.navigate('PhotoChecklist');
      },
      onError(error) {
        // The phone's clock can be ahead of the server's.
        if (error.details.json?.birth_date) setFieldError('birth_date', 'kyc:details.underage');
      },
    });
  }
  const formik = useFormik({
    initialValues: draft ?? savedDetails,
    validationSchema: detailsSchema,
    validateOnMount: true,
    onSubmit: submitDetails,
  });

  const { values, errors } = formik;
  const isSaved = Object.keys(values).every((name) => values[name] === savedDetails[name]);
  useEffect(() => {
    if (isSaved) deleteDetailsDraft(secureStore);
    else writeDetailsDraft(secureStore, token, values);
  }, [isSaved, secureStore, token, values]);

  const footer = (
    <>
      <ErrorNotice error={saveDetails.error} />
      <Button
        label={t('common:actions.continue')}
        isDisabled={Boolean(values.birth_date && errors.birth_date)}
        isLoading={saveDetails.isPending}
        onPress={formik.submitForm}
      />
    </>
  );
  return (
    <StepScreen {...screenProps} footer={footer}>
      <FormikProvider value={formik}>
        <IdDetailsFields />
      </FormikProvider>
    </StepScreen>
  );
}

export function IdDetailsScreen({ leading }) {
  const { t } = useTranslation('kyc');
  const { secureStore } = useAdapters();
  const { token } = useSession();
  const [draft, setDraft] = useState(undefined);
  const screenProps = {
    step: useOnboardingStep(2),
    title: t('details.title'),
    subtitle: t('details.subtitle'),
    leading,
  };

  useEffect(() => {
    readDetailsDraft(secureStore, token).then(setDraft, () => setDraft(null));
  }, [secureStore, token]);

  if (draft === undefined) return <StepScreen {...screenProps} />;
  return <IdDetailsForm draft={draft} screenProps={screenProps} />;
}
