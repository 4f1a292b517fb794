import { string } from 'yup';

import { normalizeCardNumber } from '../../utils/cardNumber';

export const MAX_LABEL_LENGTH = 30;
export const EMPTY_CARD_FORM = { number: '', shouldSave: false, label: '' };

export const cardNumberRule = string()
  .required('topUp:card.numberRequired')
  .test('luhn', 'topUp:card.numberInvalid', (text) => !text || normalizeCardNumber(text) !== null);

/** Returns the request fields that ask the server to save a typed card. */
export const buildSaveFields = ({ shouldSave, label }) => ({
  save_card: shouldSave,
  card_label: shouldSave ? label : null,
});

/** Returns the name that the user gave a card that is to be saved, or null. */
export const getFormLabel = ({ shouldSave, label }) => (shouldSave && label.trim()) || null;
