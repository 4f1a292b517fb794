import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { Icon, MerchantAvatar, OptionSheet, PhoneField, Skeleton, Text } from '../../components';
import { normalizePhoneNumber } from '../../utils/phone';

/** The number with its operator. `refusalReason` is why the operator refused this pair. */
export function NumberField({ inputRef, recipient, operators, refusalReason }) {
  const { t } = useTranslation('mobile');
  const [isFocused, setIsFocused] = useState(false);
  const [isChoosingOperator, setIsChoosingOperator] = useState(false);
  const { phone, phoneText, operator } = recipient;

  function handleChangeText(text) {
    recipient.setPhoneText(text);
    // The system keyboard covers the amount keypad, which is needed next.
    if (normalizePhoneNumber(text)) inputRef.current.blur();
  }

  const operatorControl = recipient.isLookingUp ? (
    <Skeleton width={88} height={32} />
  ) : (
    <OperatorButton operator={operator} onPress={() => setIsChoosingOperator(true)} />
  );

  return (
    <>
      <PhoneField
        ref={inputRef}
        value={phoneText}
        onChangeText={handleChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        isSubmitted={!isFocused && phoneText !== ''}
        error={refusalReason && t(`refusals.${refusalReason}`, { operator: operator.name })}
        trailing={phone && operatorControl}
        selectTextOnFocus
        autoComplete="off"
      />
      <OptionSheet
        isVisible={isChoosingOperator}
        title={t('operator')}
        options={operators.map(({ id, name }) => ({
          value: id,
          label: name,
          leading: <MerchantAvatar name={name} />,
        }))}
        value={operator?.id}
        onSelect={recipient.selectOperator}
        onClose={() => setIsChoosingOperator(false)}
      />
    </>
  );
}

function OperatorButton({ operator, onPress }) {
  const { t } = useTranslation('mobile');
  return (
    <Pressable
      role="button"
      aria-label={operator ? t('changeOperator', { operator: operator.name }) : t('operator')}
      onPress={onPress}
      className="min-h-11 flex-row items-center gap-1 rounded-full bg-background px-3 active:opacity-60"
    >
      <Text variant="small" weight="semibold" maxFontSizeMultiplier={1.15}>
        {operator?.name ?? t('operator')}
      </Text>
      <Icon icon={ChevronDown} size={16} />
    </Pressable>
  );
}
