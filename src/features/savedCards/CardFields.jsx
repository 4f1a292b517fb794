import { useField } from 'formik';
import { useTranslation } from 'react-i18next';

import { FormTextField, RowGroup, SwitchRow } from '../../components';
import { formatCardNumber } from '../../utils/cardNumber';
import { MAX_LABEL_LENGTH } from './cardForm';

// These fields belong to a Formik form whose values extend `EMPTY_CARD_FORM`.

export function CardNumberField(fieldProps) {
  const { t } = useTranslation('topUp');
  return (
    <FormTextField
      name="number"
      label={t('card.number')}
      placeholder="0000 0000 0000 0000"
      keyboardType="number-pad"
      formatText={formatCardNumber}
      {...fieldProps}
    />
  );
}

export function SaveCardFields({ description }) {
  const { t } = useTranslation('topUp');
  const [{ value: shouldSave }, , { setValue }] = useField('shouldSave');
  return (
    <>
      <RowGroup>
        <SwitchRow
          title={t('card.save')}
          subtitle={description}
          isOn={shouldSave}
          onChange={setValue}
        />
      </RowGroup>
      {shouldSave && (
        <FormTextField
          name="label"
          label={t('card.label')}
          maxLength={MAX_LABEL_LENGTH}
          returnKeyType="done"
        />
      )}
    </>
  );
}
