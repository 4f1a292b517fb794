import { FormikProvider } from 'formik';
import { useTranslation } from 'react-i18next';

import { ErrorNotice, GroupLabel, QueryView, RowGroup, SkeletonRows } from '../../components';
import { BankCardRow } from '../../features/savedCards/BankCardRow';
import { CardNumberField, SaveCardFields } from '../../features/savedCards/CardFields';
import { useFormat } from '../../hooks/useFormat';
import { useSavedCards } from '../../services/savedCards';
import { useTransferLimit } from '../../services/transfers';
import { buildSavedCardDestination } from './destinations';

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
        {...(form.isRefused && { error: t(form.refusalKey) })}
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
