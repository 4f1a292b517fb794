import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile, ListRow, RowGroup, showToast, TextButton } from '../../components';
import { getBillerStyle } from '../../constants/categories';
import { NicknameSheet } from '../../features/payees/NicknameSheet';
import { usePayees, useSavePayee } from '../../services/payees';

/** Whose bill this is, with a Save button until it is a saved payee. */
export function BillSummary({ biller, bill }) {
  const { t, i18n } = useTranslation('payments');
  const payees = usePayees().data;
  const savePayee = useSavePayee();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const description = biller.description[i18n.language];
  const payee = payees?.find(
    (saved) => saved.biller.id === biller.id && saved.subscriber_no === bill.subscriber_no,
  );

  async function saveBill(nickname) {
    await savePayee.mutateAsync({
      biller_id: biller.id,
      subscriber_no: bill.subscriber_no,
      nickname,
    });
    showToast({ title: t('savedToast', { nickname }) });
  }

  return (
    <>
      <RowGroup>
        <ListRow
          leading={<IconTile {...getBillerStyle(biller)} />}
          title={payee?.nickname ?? bill.holder_name ?? description}
          subtitle={[payee && bill.holder_name, bill.subscriber_no].filter(Boolean).join(' · ')}
          action={
            payees &&
            !payee && (
              <TextButton
                label={t('save')}
                aria-label={t('saveTitle')}
                onPress={() => setIsSheetVisible(true)}
              />
            )
          }
        />
      </RowGroup>
      <NicknameSheet
        isVisible={isSheetVisible}
        title={t('saveTitle')}
        initialNickname={bill.subscriber_no ? description : biller.name}
        hint={biller.supports_autopay ? t('saveHint') : undefined}
        onSave={saveBill}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
