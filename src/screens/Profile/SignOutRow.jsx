import { useMutation } from '@tanstack/react-query';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, QuestionSheet } from '../../components';
import { useSession } from '../../features/session/SessionContext';

export function SignOutRow() {
  const { t } = useTranslation('profile');
  const signOut = useMutation({ mutationFn: useSession().signOut });
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <ListRow
        icon={LogOut}
        title={t('signOut.action')}
        trailing={null}
        onPress={() => setIsSheetVisible(true)}
      />
      <QuestionSheet
        isVisible={isSheetVisible}
        title={t('signOut.title')}
        description={t('signOut.description')}
        confirmLabel={t('signOut.action')}
        isLoading={signOut.isPending}
        error={signOut.error}
        onConfirm={() => signOut.mutate()}
        onClose={() => setIsSheetVisible(false)}
        onHidden={signOut.reset}
      />
    </>
  );
}
