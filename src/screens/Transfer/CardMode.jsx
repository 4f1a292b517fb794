import { FormikProvider, useFormik } from 'formik';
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
  self_transfer: 'transfer:card.ownCard',
  recipient_not_found: 'transfer:card.inactiveCard',
};

/** On submission, asks whether the card is a Zumrud card. Formik's `status` is that call's error. */
export function useCardForm(onSelect) {
  return useFormik({
    initialValues: EMPTY_CARD_FORM,
    validationSchema,
    async onSubmit(values, { setFieldError, setStatus }) {
      setStatus(null);
      try {
        const cardholder = await lookUpCardholder(values.number);
        onSelect(buildTypedCardDestination(values, cardholder.masked_name));
      } catch (error) {
        const fieldMessage = FIELD_MESSAGE_BY_ERROR_CODE[error.code];
        if (fieldMessage) setFieldError('number', fieldMessage);
        else setStatus(error);
      }
    },
  });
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
      />
      <ErrorNotice error={form.status} />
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
