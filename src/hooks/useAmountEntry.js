import { useState } from 'react';

import { applyAmountKey, parseAmount, toAmountText } from '../utils/money';

/** Keypad state. The first digit replaces an amount that was prefilled or picked. */
export function useAmountEntry(initialAmountMinor) {
  const buildPrefilledEntry = (amountMinor) => ({
    text: amountMinor ? toAmountText(amountMinor) : '',
    isPrefilled: true,
  });
  const [entry, setEntry] = useState(() => buildPrefilledEntry(initialAmountMinor));

  return {
    text: entry.text,
    amountMinor: parseAmount(entry.text) ?? 0,
    setAmountMinor: (amountMinor) => setEntry(buildPrefilledEntry(amountMinor)),
    pressKey: (key) =>
      setEntry(({ text, isPrefilled }) => ({
        text: applyAmountKey(isPrefilled && /\d/.test(key) ? '' : text, key),
        isPrefilled: false,
      })),
  };
}
