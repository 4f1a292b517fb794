import { buildSaveFields, getFormLabel } from '../../features/savedCards/cardForm';
import { maskCardNumber } from '../../utils/cardNumber';

// A destination is `{ type, key, name, number, isCard, requestFields }`. `type` is a transaction
// type, `number` is for display, and `key` identifies it in storage. `requestFields` may hold a
// card number, so a destination is never put in route params or a query key.

export const buildUserDestination = (recipient, number = recipient.masked_phone) => ({
  type: 'p2p_out',
  key: recipient.id,
  name: recipient.masked_name,
  number,
  requestFields: { recipient_id: recipient.id },
});

export const buildSavedCardDestination = (card) => ({
  type: 'card_transfer',
  key: card.id,
  name: card.label,
  number: card.masked_pan,
  isCard: true,
  requestFields: { saved_card_id: card.id },
});

/** `holderName` is set for a Zumrud card, which makes a free transfer to its holder. */
export const buildTypedCardDestination = (formValues, holderName) => ({
  type: holderName ? 'p2p_out' : 'card_transfer',
  key: maskCardNumber(formValues.number),
  name: holderName ?? getFormLabel(formValues),
  number: maskCardNumber(formValues.number),
  isCard: true,
  requestFields: { card_number: formValues.number, ...buildSaveFields(formValues) },
});
