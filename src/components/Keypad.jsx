import Delete from 'lucide-react-native/icons/delete';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useIsCompact } from '../hooks/useIsCompact';
import { playKeyHaptic } from '../utils/haptics';
import { Icon } from './Icon';
import { Text } from './Text';

const DIGIT_ROWS = ['123', '456', '789'];

/**
 * Calls `onKey` with a digit or 'backspace'. `extraKey` is `{ label, icon or text, onPress }` for
 * the bottom left corner. `isRound` draws the passcode style.
 */
export function Keypad({ onKey, extraKey, isRound = false, isDisabled = false }) {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const buildDigitKey = (digit) => ({
    label: digit,
    text: digit,
    isDigit: true,
    onPress: () => onKey(digit),
  });
  const backspaceKey = {
    label: t('keypad.delete'),
    icon: Delete,
    tone: 'text',
    onPress: () => onKey('backspace'),
  };
  const rows = [
    ...DIGIT_ROWS.map((digits) => [...digits].map(buildDigitKey)),
    [extraKey, buildDigitKey('0'), backspaceKey],
  ];
  const roundSizeClasses = isCompact ? 'h-14 w-14' : 'h-[72px] w-[72px]';
  const sizeClasses = isRound ? roundSizeClasses : `flex-1 ${isCompact ? 'h-11' : 'h-[54px]'}`;
  const rowGapClass = isCompact ? 'gap-2' : 'gap-4';

  return (
    <View className={`${isRound ? rowGapClass : ''} ${isDisabled ? 'opacity-40' : ''}`}>
      {rows.map((keys, rowIndex) => (
        <View key={rowIndex} className={`flex-row justify-center ${isRound ? 'gap-7' : ''}`}>
          {keys.map((key) =>
            key ? (
              <Key
                key={key.label}
                {...key}
                isDisabled={isDisabled}
                className={`${sizeClasses} ${isRound && key.isDigit ? 'bg-surface' : ''}`}
              />
            ) : (
              <View key="empty" className={sizeClasses} />
            ),
          )}
        </View>
      ))}
    </View>
  );
}

function Key({ label, text, icon, tone = 'accent', onPress, isDisabled, className }) {
  function handlePress() {
    playKeyHaptic();
    onPress();
  }
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={handlePress}
      className={`items-center justify-center rounded-full active:bg-control ${className}`}
    >
      {icon ? (
        <Icon icon={icon} tone={tone} size={26} />
      ) : (
        <Text variant="title" weight="medium" maxFontSizeMultiplier={1.1}>
          {text}
        </Text>
      )}
    </Pressable>
  );
}
