import { useState } from 'react';

import { useRecipientByPhone } from '../../services/transfers';
import { formatPhoneNumber, normalizePhoneNumber } from '../../utils/phone';
import { buildUserDestination } from './destinations';

/** Looks the number up as soon as it is complete. */
export function usePhoneForm(onSelect) {
  const [{ text, isSubmitted }, setInput] = useState({ text: '', isSubmitted: false });
  const phone = normalizePhoneNumber(text);
  const lookup = useRecipientByPhone(phone);
  const destination = lookup.data && buildUserDestination(lookup.data, formatPhoneNumber(phone));
  return {
    text,
    isSubmitted,
    lookup,
    destination,
    isComplete: phone !== null,
    isSubmitting: lookup.isLoading,
    isRefused: lookup.isError,
    setText: (nextText) => setInput({ text: nextText, isSubmitted: false }),
    submitForm: () => (destination ? onSelect(destination) : setInput({ text, isSubmitted: true })),
  };
}
