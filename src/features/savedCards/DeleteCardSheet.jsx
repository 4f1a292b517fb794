import { useTranslation } from 'react-i18next';

import { QuestionSheet } from '../../components';
import { useDeleteSavedCard } from '../../services/savedCards';

export function DeleteCardSheet({ card, isVisible, onClose }) {
  const { t } = useTranslation('topUp');
  const deleteCard = useDeleteSavedCard();
  return (
    <QuestionSheet
      isVisible={isVisible}
      onClose={onClose}
      onHidden={deleteCard.reset}
      title={t('saved.deleteQuestion', { card: card?.masked_pan })}
      description={t('saved.deleteDescription')}
      confirmLabel={t('common:actions.delete')}
      isDestructive
      isLoading={deleteCard.isPending}
      error={deleteCard.error}
      onConfirm={() => deleteCard.mutate(card.id, { onSuccess: onClose })}
    />
  );
}
