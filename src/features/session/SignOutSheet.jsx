import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { QuestionSheet } from '../../components';
import { useSession } from './SessionContext';

export function SignOutSheet(sheetProps) {
  const { t } = useTranslation('auth');
  const { signOut } = useSession();
  const mutation = useMutation({ mutationFn: signOut });
  return (
    <QuestionSheet
      title={t('signOut.title')}
      description={t('signOut.description')}
      confirmLabel={t('signOut.action')}
      isDestructive
      isLoading={mutation.isPending}
      onConfirm={mutation.mutate}
      {...sheetProps}
    />
  );
}
