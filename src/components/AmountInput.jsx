import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '../hooks/useFormat';
import { useIsCompact } from '../hooks/useIsCompact';
import { CURRENCY_SIGN, formatInteger, getDecimalSeparator } from '../utils/money';
import { Chip } from './Chip';
import { Keypad } from './Keypad';
import { Text } from './Text';

// Each part takes the `entry` that `useAmountEntry` returns.

export function AmountDisplay({ entry, isInvalid = false }) {
  const { language } = useFormat();
  const isCompact = useIsCompact();
  const [whole, fraction] = (entry.text || '0').split('.');
  const fractionText = fraction === undefined ? '' : getDecimalSeparator(language) + fraction;
  const validTone = entry.text ? 'text' : 'muted';
  return (
    <Text
      testID="amount"
      aria-live="polite"
      variant={isCompact ? 'display' : 'amount'}
      tone={isInvalid ? 'danger' : validTone}
      numberOfLines={1}
      className="text-center"
    >
      {formatInteger(whole, language) + fractionText}
      <Text
        variant={isCompact ? 'title' : 'display'}
        tone={isInvalid ? 'danger' : 'muted'}
        style={{ lineHeight: isCompact ? 46 : 64 }}
      >
        {`\u00a0${CURRENCY_SIGN}`}
      </Text>
    </Text>
  );
}

export function AmountPresets({ entry, amountsMinor }) {
  const { formatMoney } = useFormat();
  return (
    <View role="radiogroup" className="flex-row gap-2">
      {amountsMinor.map((amountMinor) => (
        <Chip
          key={amountMinor}
          label={formatMoney(amountMinor, { isCompact: true })}
          isSelected={amountMinor === entry.amountMinor}
          onPress={() => entry.setAmountMinor(amountMinor)}
          className="flex-1"
        />
      ))}
    </View>
  );
}

export function AmountKeypad({ entry }) {
  const { t, i18n } = useTranslation();
  const decimalKey = {
    label: t('keypad.decimal'),
    text: getDecimalSeparator(i18n.language),
    onPress: () => entry.pressKey('.'),
  };
  return <Keypad onKey={entry.pressKey} extraKey={decimalKey} />;
}
