import { useFormik } from 'formik';
import { useTranslation } from 'react-i18next';
import * as yup from 'yup';

import {
  Button,
  ErrorNotice,
  IconTile,
  ListRow,
  RowGroup,
  Screen,
  TextField,
} from '../../components';
import { getBillerStyle } from '../../constants/categories';
import { useErrorText } from '../../hooks/useErrorText';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLookUpBill } from '../../services/billers';

const MAX_IDENTIFIER_LENGTH = 64;
const FIELD_ERROR_CODES = ['invalid_subscriber_no', 'unknown_subscriber'];

// The server checks the biller's pattern, after removing spaces and separators.
const identifierSchema = yup.object({
  identifier: yup.string().trim().required('identifierRequired'),
});

export function IdentifierStep({ biller, onFound }) {
  const { t, i18n } = useTranslation('payments');
  const getErrorText = useErrorText();
  const isOnline = useIsOnline();
  const lookup = useLookUpBill(biller.id);
  const form = useFormik({
    initialValues: { identifier: '' },
    validationSchema: identifierSchema,
    onSubmit: ({ identifier }) => lookup.mutate(identifier, { onSuccess: onFound }),
  });
  const isFieldError = FIELD_ERROR_CODES.includes(lookup.error?.code);
  const exampleText = t('example', { example: biller.identifier_example });
  const requiredText =
    form.submitCount > 0 && form.errors.identifier && `${t(form.errors.identifier)} ${exampleText}`;
  const lookupErrorText =
    isFieldError &&
    [getErrorText(lookup.error), lookup.error.code === 'invalid_subscriber_no' && exampleText]
      .filter(Boolean)
      .join(' ');

  function changeIdentifier(text) {
    lookup.reset();
    form.setFieldValue('identifier', text);
  }

  return (
    <Screen
      title={t(`common:billerCategories.${biller.category}`)}
      footer={
        <Button
          label={t('common:actions.continue')}
          isLoading={lookup.isPending}
          isDisabled={!isOnline}
          onPress={form.submitForm}
        />
      }
    >
      <RowGroup>
        <ListRow
          leading={<IconTile {...getBillerStyle(biller)} />}
          title={biller.name}
          subtitle={biller.description[i18n.language]}
        />
      </RowGroup>
      <TextField
        label={biller.identifier_label[i18n.language]}
        value={form.values.identifier}
        onChangeText={changeIdentifier}
        onSubmitEditing={form.submitForm}
        error={requiredText || lookupErrorText}
        hint={exampleText}
        keyboardType={/[a-z]/i.test(biller.identifier_pattern) ? 'default' : 'number-pad'}
        autoCapitalize="characters"
        autoCorrect={false}
        autoFocus
        returnKeyType="go"
        maxLength={MAX_IDENTIFIER_LENGTH}
      />
      {!isFieldError && <ErrorNotice error={lookup.error} />}
    </Screen>
  );
}
