import { useState } from 'react';

import { useAmountEntry } from '../../hooks/useAmountEntry';

/**
 * An amount entry that shows `number`'s last amount until the user picks, types or confirms one
 * for that number.
 */
export function useTopUpAmount({ phone, number, initialAmountMinor }) {
  const entry = useAmountEntry(initialAmountMinor);
  const [chosenForPhone, setChosenForPhone] = useState(initialAmountMinor ? phone : undefined);
  const lastAmountMinor = chosenForPhone === phone ? null : number?.last_amount_minor;
  if (lastAmountMinor && lastAmountMinor !== entry.amountMinor) {
    entry.setAmountMinor(lastAmountMinor);
    setChosenForPhone(undefined);
  }

  const keepAmount = () => setChosenForPhone(phone);
  return {
    ...entry,
    keepAmount,
    setAmountMinor(amountMinor) {
      keepAmount();
      entry.setAmountMinor(amountMinor);
    },
    pressKey(key) {
      keepAmount();
      entry.pressKey(key);
    },
  };
}
