import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup } from '../../components';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useRenamePayee } from '../../services/payees';
import { DeletePayeeSheet } from './DeletePayeeSheet';
import { NicknameSheet } from './NicknameSheet';

/** The Rename and Delete rows of a payee's screen, which closes after a deletion. */
export function PayeeActions({ payee }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const renamePayee = useRenamePayee();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <RowGroup>
        <ListRow
          icon={Pencil}
          title={t('actions.rename')}
          isDisabled={!isOnline}
          onPress={() => setOpenSheet('rename')}
        />
        <ListRow
          icon={Trash}
          iconTone="danger"
          title={t('actions.delete')}
          titleTone="danger"
          trailing={null}
          isDisabled={!isOnline}
          onPress={() => setOpenSheet('delete')}
        />
      </RowGroup>
      <NicknameSheet
        isVisible={openSheet === 'rename'}
        title={t('actions.rename')}
        initialNickname={payee.nickname}
        onSave={(nickname) => renamePayee.mutateAsync({ payeeId: payee.id, nickname })}
        onClose={closeSheet}
      />
      <DeletePayeeSheet
        payee={payee}
        isVisible={openSheet === 'delete'}
        onDeleted={navigation.goBack}
        onClose={closeSheet}
      />
    </>
  );
}
