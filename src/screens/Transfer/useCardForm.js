import { useFormik } from 'formik';
import { useState } from 'react';
import { object } from 'yup';

import { cardNumberRule, EMPTY_CARD_FORM } from '../../features/savedCards/cardForm';
import { lookUpCardholder } from '../../services/transfers';
import { buildTypedCardDestination } from './destinations';

const validationSchema = object({ number: cardNumberRule });

const FIELD_MESSAGE_BY_ERROR_CODE = {
  self_transfer: 'card.ownCard',
  recipient_not_found: 'card.inactiveCard',
};

/** On submission, asks whether the card is a Zumrud card. */
export function useCardForm(onSelect) {
  const [failedLookup, setFailedLookup] = useState(null);
  const form = useFormik({
    initialValues: EMPTY_CARD_FORM,
    validationSchema,
    async onSubmit(values) {
      setFailedLookup(null);
      try {
        const cardholder = await lookUpCardholder(values.number);
        onSelect(buildTypedCardDestination(values, cardholder.masked_name));
      } catch (error) {
        setFailedLookup({ number: values.number, error });
      }
    },
  });
  const lookupError = failedLookup?.number === form.values.number ? failedLookup.error : null;
  const refusalKey = FIELD_MESSAGE_BY_ERROR_CODE[lookupError?.code];
  return { ...form, lookupError, refusalKey, isRefused: Boolean(refusalKey) };
}
