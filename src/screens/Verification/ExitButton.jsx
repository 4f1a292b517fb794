import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BackButton, QuestionSheet } from '../../components';
import { useAdapters } from '../../context/AdaptersContext';
import { useSession } from '../../features/session/SessionContext';
import { deleteDetailsDraft } from './detailsDraft';

/** The back button of the first screen. During sign-up it signs out, so it asks first. */
export function ExitButton() {
  const { t } = useTranslation('kyc');
  const { secureStore } = useAdapters();
  const { status, signOut } = useSession();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const exit = useMutation({
    mutationFn: () => signOut(),
    onSuccess: () => deleteDetailsDraft(secureStore),
  });

  if (status !== 'onboarding') return <BackButton />;
  return (
    <>
      <BackButton onPress={() => setIsSheetVisible(true)} />
      <QuestionSheet
        isVisible={isSheetVisible}
        title={t('exit.title')}
        description={t('exit.description')}
        confirmLabel={t('exit.confirm')}
        isDestructive
        isLoading={exit.isPending}
        error={exit.error}
        onConfirm={exit.mutate}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
