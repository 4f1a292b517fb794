import { FormikProvider, useFormik } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { ErrorNotice, GroupLabel, QueryView, RowGroup, SkeletonRows } from '../../components';
import { BankCardRow } from '../../features/savedCards/BankCardRow';
import { CardNumberField, SaveCardFields } from '../../features/savedCards/CardFields';
import { cardNumberRule, EMPTY_CARD_FORM } from '../../features/savedCards/cardForm';
import { useFormat } from '../../hooks/useFormat';
import { useSavedCards } from '../../services/savedCards';
import { lookUpCardholder, useTransferLimit } from '../../services/transfers';
import { buildSavedCardDestination, buildTypedCardDestination } from './destinations';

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
  return { ...form, lookupError, isRefused: lookupError?.code in FIELD_MESSAGE_BY_ERROR_CODE };
}

export function CardMode({ form, onSelect }) {
  const { t } = useTranslation('transfer');
  const { formatMoney, formatRate } = useFormat();
  const terms = useTransferLimit().data;
  const feeHint =
    terms &&
    t('card.feeHint', {
      rate: formatRate(terms.card_fee_rate_bp),
      minimum: formatMoney(terms.min_card_fee_minor),
    });
  return (
    <FormikProvider value={form}>
      <CardNumberField
        hint={feeHint}
        // Autofill would offer the user's own cards.
        autoComplete="off"
        returnKeyType="done"
        onSubmitEditing={form.submitForm}
        {...(form.isRefused && { error: t(FIELD_MESSAGE_BY_ERROR_CODE[form.lookupError.code]) })}
      />
      {!form.isRefused && <ErrorNotice error={form.lookupError} />}
      <SaveCardFields description={t('card.saveDescription')} />
      <SavedDestinations onSelect={onSelect} />
    </FormikProvider>
  );
}

function SavedDestinations({ onSelect }) {
  const { t } = useTranslation('transfer');
  const savedCards = useSavedCards('transfer_dest');
  return (
    <QueryView query={savedCards} skeleton={<SkeletonRows count={2} />}>
      {(cards) =>
        cards.length > 0 && (
          <>
            <GroupLabel>{t('topUp:saved.title')}</GroupLabel>
            <RowGroup>
              {cards.map((card) => (
                <BankCardRow
                  key={card.id}
                  card={card}
                  onPress={() => onSelect(buildSavedCardDestination(card))}
                />
              ))}
            </RowGroup>
          </>
        )
      }
    </QueryView>
  );
}
