import { useTranslation } from 'react-i18next';

import { QuestionSheet } from '../../components';
import { useDeletePayee } from '../../services/payees';

export function DeletePayeeSheet({ payee, isVisible, onClose, onDeleted = onClose }) {
  const { t } = useTranslation('payees');
  const deletePayee = useDeletePayee();
  return (
    <QuestionSheet
      isVisible={isVisible}
      title={t('payee.deleteTitle', { nickname: payee?.nickname })}
      description={t(payee?.autopay ? 'payee.deleteWithSchedule' : 'payee.deleteDescription')}
      confirmLabel={t('common:actions.delete')}
      isDestructive
      isLoading={deletePayee.isPending}
      error={deletePayee.error}
      onConfirm={() => deletePayee.mutate(payee.id, { onSuccess: () => onDeleted() })}
      onClose={onClose}
      onHidden={deletePayee.reset}
    />
  );
}
