import { useState } from 'react';

import { useAmountEntry } from '../../hooks/useAmountEntry';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSavedCards } from '../../services/savedCards';
import { useTopUpOptions } from '../../services/topups';

// A source is `{ id, label, masked_pan, requestFields }`. A typed card has no `id`. Its number and
// CVV are in `requestFields`, which lives only in this state.

export const buildSavedSource = (card) => ({ ...card, requestFields: { saved_card_id: card.id } });

function findDefaultCard(savedCards, options, repeatedTopUp) {
  const findCard = (id) => savedCards.find((card) => card.id === id);
  // A repeat never falls back to another card than the one that its receipt names.
  if (repeatedTopUp) return findCard(repeatedTopUp.saved_card_id);
  return findCard(options?.last_saved_card_id) ?? savedCards[0];
}

function findAmountProblem(amountMinor, options) {
  if (amountMinor === 0) return null;
  if (amountMinor < options.min_amount_minor) {
    return { code: 'topup_too_small', details: { limit_minor: options.min_amount_minor } };
  }
  if (amountMinor > options.max_amount_minor) {
    return { code: 'topup_too_large', details: { limit_minor: options.max_amount_minor } };
  }
  return null;
}

/** The state of a top-up from a card: its source, its amount and the open sheet. */
export function useCardTopUp(repeatedTopUp) {
  const isOnline = useIsOnline();
  const optionsQuery = useTopUpOptions();
  const savedCardsQuery = useSavedCards('topup');
  const entry = useAmountEntry(repeatedTopUp?.amount_minor);
  const [selectedSource, setSelectedSource] = useState(null);
  const [sourceError, setSourceError] = useState(null);
  const [sheet, setSheet] = useState(null);

  const savedCards = savedCardsQuery.data ?? [];
  const options = savedCardsQuery.data && optionsQuery.data;
  const defaultCard = findDefaultCard(savedCards, options, repeatedTopUp);
  const source = selectedSource ?? (defaultCard && buildSavedSource(defaultCard));
  const amountProblem = options && findAmountProblem(entry.amountMinor, options);

  return {
    loadingQuery: savedCardsQuery.data ? optionsQuery : savedCardsQuery,
    options,
    savedCards,
    entry,
    amountProblem,
    source,
    sourceError,
    canSubmit: isOnline && entry.amountMinor > 0 && !amountProblem && !sourceError,
    sheet,
    openSheet: setSheet,
    closeSheet: () => setSheet(null),
    selectSource(nextSource) {
      setSelectedSource(nextSource);
      setSourceError(null);
      setSheet(null);
    },
    rejectSource(error) {
      setSelectedSource(source);
      setSourceError(error);
      setSheet(null);
    },
  };
}
