import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, QuestionSheet, RowGroup } from '../../components';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useDeletePayee, useRenamePayee } from '../../services/payees';
import { NicknameSheet } from './NicknameSheet';

/** The Rename and Delete rows of a payee's screen, which closes after a deletion. */
export function PayeeActions({ payee }) {
  const { t } = useTranslation('mobile');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const renamePayee = useRenamePayee();
  const deletePayee = useDeletePayee();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <RowGroup>
        <ListRow
          icon={Pencil}
          title={t('common:actions.rename')}
          isDisabled={!isOnline}
          onPress={() => setOpenSheet('rename')}
        />
        <ListRow
          icon={Trash}
          iconTone="danger"
          title={t('common:actions.delete')}
          titleTone="danger"
          trailing={null}
          isDisabled={!isOnline}
          onPress={() => setOpenSheet('delete')}
        />
      </RowGroup>
      <NicknameSheet
        isVisible={openSheet === 'rename'}
        title={t('common:actions.rename')}
        initialNickname={payee.nickname}
        onSave={(nickname) => renamePayee.mutateAsync({ payeeId: payee.id, nickname })}
        onClose={closeSheet}
      />
      <QuestionSheet
        isVisible={openSheet === 'delete'}
        title={t('payee.deleteTitle', { nickname: payee.nickname })}
        description={t(payee.autopay ? 'payee.deleteWithSchedule' : 'payee.deleteDescription')}
        confirmLabel={t('common:actions.delete')}
        isDestructive
        isLoading={deletePayee.isPending}
        error={deletePayee.error}
        onConfirm={() => deletePayee.mutate(payee.id, { onSuccess: () => navigation.goBack() })}
        onClose={closeSheet}
        onHidden={deletePayee.reset}
      />
    </>
  );
}
