import { FormikProvider, useFormik } from 'formik';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { object, string } from 'yup';

import { Button, FormTextField, Sheet } from '../../components';
import { CardNumberField, SaveCardFields } from '../../features/savedCards/CardFields';
import {
  buildSaveFields,
  cardNumberRule,
  EMPTY_CARD_FORM,
  getFormLabel,
} from '../../features/savedCards/cardForm';
import {
  extractDigits,
  formatExpiry,
  isExpired,
  isValidExpiry,
  maskCardNumber,
} from '../../utils/cardNumber';

const validationSchema = object({
  number: cardNumberRule,
  expiry: string()
    .test('format', 'topUp:card.expiryInvalid', (text = '') => isValidExpiry(text))
    .test('date', 'topUp:card.expired', (text = '') => !isValidExpiry(text) || !isExpired(text)),
  cvv: string()
    .required('topUp:card.cvvInvalid')
    .matches(/^\d{3,4}$/, 'topUp:card.cvvInvalid'),
});

function buildTypedSource(values) {
  const { number, expiry, cvv } = values;
  return {
    label: getFormLabel(values),
    masked_pan: maskCardNumber(number),
    requestFields: { card: { number, expiry, cvv }, ...buildSaveFields(values) },
  };
}

/** The form is outside the sheet, so closing the sheet keeps what was typed. */
export function NewCardSheet({ isVisible, onClose, onSubmit }) {
  const { t } = useTranslation('topUp');
  const expiryRef = useRef(null);
  const cvvRef = useRef(null);
  const form = useFormik({
    initialValues: { ...EMPTY_CARD_FORM, expiry: '', cvv: '' },
    validationSchema,
    onSubmit(values) {
      Keyboard.dismiss();
      onSubmit(buildTypedSource(values));
    },
  });

  return (
    <FormikProvider value={form}>
      <Sheet
        isVisible={isVisible}
        onClose={onClose}
        title={t('newCard')}
        footer={<Button label={t('card.use')} onPress={form.submitForm} />}
      >
        <CardNumberField
          autoComplete="cc-number"
          returnKeyType="next"
          onSubmitEditing={() => expiryRef.current.focus()}
        />
        <View className="flex-row gap-3">
          <FormTextField
            ref={expiryRef}
            name="expiry"
            label={t('card.expiry')}
            placeholder={t('card.expiryPlaceholder')}
            keyboardType="number-pad"
            autoComplete="cc-exp"
            returnKeyType="next"
            onSubmitEditing={() => cvvRef.current.focus()}
            formatText={formatExpiry}
            className="flex-1"
          />
          <FormTextField
            ref={cvvRef}
            name="cvv"
            label={t('card.cvv')}
            placeholder="•••"
            keyboardType="number-pad"
            autoComplete="cc-csc"
            secureTextEntry
            returnKeyType="done"
            formatText={(text) => extractDigits(text).slice(0, 4)}
            className="flex-1"
          />
        </View>
        <SaveCardFields description={t('card.saveDescription')} />
      </Sheet>
    </FormikProvider>
  );
}
