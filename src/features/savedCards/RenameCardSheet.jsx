import { FormikProvider, useFormik } from 'formik';
import { useTranslation } from 'react-i18next';

import { Button, ErrorNotice, FormTextField, Sheet } from '../../components';
import { useRenameSavedCard } from '../../services/savedCards';
import { MAX_LABEL_LENGTH } from './cardForm';

export function RenameCardSheet({ card, isVisible, onClose }) {
  const { t } = useTranslation('topUp');
  const renameCard = useRenameSavedCard();
  const form = useFormik({
    initialValues: { id: card?.id, label: card?.label ?? '' },
    enableReinitialize: true,
    onSubmit: (values) => renameCard.mutate(values, { onSuccess: onClose }),
  });
  return (
    <FormikProvider value={form}>
      <Sheet
        isVisible={isVisible}
        onClose={onClose}
        onHidden={renameCard.reset}
        title={t('saved.rename', { card: card?.masked_pan })}
        footer={
          <Button
            label={t('common:actions.save')}
            isLoading={renameCard.isPending}
            onPress={form.submitForm}
          />
        }
      >
        <FormTextField
          name="label"
          label={t('card.label')}
          maxLength={MAX_LABEL_LENGTH}
          returnKeyType="done"
          onSubmitEditing={form.submitForm}
        />
        <ErrorNotice error={renameCard.error} />
      </Sheet>
    </FormikProvider>
  );
}
