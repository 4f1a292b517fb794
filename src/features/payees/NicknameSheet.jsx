import { Formik } from 'formik';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ErrorNotice, FormTextField, Sheet } from '../../components';
import { MAX_NICKNAME_LENGTH, nicknameSchema } from './payeeSchemas';

/** Asks for a payee's name, awaits `onSave(nickname)`, then closes or shows its `ApiError`. */
export function NicknameSheet({ title, initialNickname = '', hint, onSave, ...sheetProps }) {
  const inputRef = useRef(null);

  async function saveNickname({ nickname }, { setStatus }) {
    setStatus(null);
    try {
      await onSave(nickname.trim());
      sheetProps.onClose();
    } catch (error) {
      setStatus(error);
    }
  }

  return (
    <Sheet title={title} onShown={() => inputRef.current?.focus()} {...sheetProps}>
      <Formik
        initialValues={{ nickname: initialNickname.slice(0, MAX_NICKNAME_LENGTH) }}
        validationSchema={nicknameSchema}
        onSubmit={saveNickname}
      >
        {(form) => <NicknameFields form={form} hint={hint} inputRef={inputRef} />}
      </Formik>
    </Sheet>
  );
}

function NicknameFields({ form, hint, inputRef }) {
  const { t } = useTranslation('payees');
  return (
    <>
      <FormTextField
        ref={inputRef}
        name="nickname"
        label={t('nickname.label')}
        hint={hint}
        maxLength={MAX_NICKNAME_LENGTH}
        autoCapitalize="sentences"
        returnKeyType="done"
        onSubmitEditing={form.submitForm}
      />
      <ErrorNotice error={form.status} />
      <Button
        label={t('common:actions.save')}
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
    </>
  );
}
