import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { Keypad } from './Keypad';
import { Shake } from './Shake';
import { Text } from './Text';

const PASSCODE_LENGTH = 6;

/**
 * Calls `onComplete(passcode)` on the last digit and clears once it settles. `errorText` shows
 * below the dots, which shake whenever `errorKey` changes.
 */
export function PasscodePad({ onComplete, errorText, errorKey = errorText, extraKey, isDisabled }) {
  const { t } = useTranslation();
  // A ref, so that two presses in one frame both count.
  const digitsRef = useRef('');
  const [digitCount, setDigitCount] = useState(0);
  useAnnouncement(errorText);

  function setDigits(digits) {
    digitsRef.current = digits;
    setDigitCount(digits.length);
  }

  async function handleKey(key) {
    if (digitsRef.current.length === PASSCODE_LENGTH) return;
    setDigits(key === 'backspace' ? digitsRef.current.slice(0, -1) : digitsRef.current + key);
    if (digitsRef.current.length < PASSCODE_LENGTH) return;
    try {
      await onComplete(digitsRef.current);
    } finally {
      setDigits('');
    }
  }

  return (
    <View>
      <Shake trigger={errorKey}>
        <View
          accessible
          role="img"
          aria-label={t('keypad.progress', { entered: digitCount, total: PASSCODE_LENGTH })}
          className="flex-row justify-center gap-4 py-2"
        >
          {Array.from({ length: PASSCODE_LENGTH }, (_, index) => (
            <View
              key={index}
              className={`h-3.5 w-3.5 rounded-full ${index < digitCount ? 'bg-accent' : 'bg-control'}`}
            />
          ))}
        </View>
      </Shake>
      <View className="min-h-14 justify-center px-4">
        {Boolean(errorText) && digitCount === 0 && (
          <Text role="alert" variant="small" weight="medium" tone="danger" className="text-center">
            {errorText}
          </Text>
        )}
      </View>
      <Keypad
        isRound
        onKey={handleKey}
        extraKey={extraKey}
        isDisabled={isDisabled || digitCount === PASSCODE_LENGTH}
      />
    </View>
  );
}
