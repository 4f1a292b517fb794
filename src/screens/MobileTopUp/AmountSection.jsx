import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AmountDisplay, AmountKeypad, AmountPresets, Text } from '../../components';
import { AvailableBalance } from '../../features/payment/AvailableBalance';
import { QuoteStatus } from '../../features/payment/QuoteStatus';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useIsOnline } from '../../hooks/useIsOnline';
import { isLimitProblem, LimitProblem } from './LimitProblem';

const PRESET_AMOUNTS_MINOR = [100, 300, 500, 1000, 2000];

function findMissingInput(entry, { phone, operator, isLookingUp }) {
  if (!phone) return 'number';
  if (!operator && !isLookingUp) return 'operator';
  return entry.amountMinor === 0 ? 'amount' : null;
}

export function AmountSection({ entry, recipient, quoteState, hasNumberError }) {
  const isCompact = useIsCompact();
  const isOnline = useIsOnline();
  const { problem } = quoteState;
  const isAmountRefused = problem?.code === 'insufficient_balance' || isLimitProblem(problem);
  const hasRoomForPresets = !isCompact || (isOnline && !problem && !hasNumberError);

  return (
    <>
      <View className="grow justify-center gap-1">
        <AmountDisplay entry={entry} isInvalid={isAmountRefused} />
        <AmountStatus entry={entry} recipient={recipient} quoteState={quoteState} />
      </View>
      {hasRoomForPresets && <AmountPresets entry={entry} amountsMinor={PRESET_AMOUNTS_MINOR} />}
      {!isCompact && !problem && <AvailableBalance />}
      <AmountKeypad entry={entry} />
    </>
  );
}

function AmountStatus({ entry, recipient, quoteState }) {
  const { t } = useTranslation('mobile');
  const missingInput = findMissingInput(entry, recipient);

  if (missingInput) {
    return (
      <View className="min-h-7 justify-center">
        <Text variant="small" tone="muted" className="text-center">
          {t(`missing.${missingInput}`)}
        </Text>
      </View>
    );
  }
  if (isLimitProblem(quoteState.problem)) {
    return <LimitProblem problem={quoteState.problem} onSelectAmount={entry.setAmountMinor} />;
  }
  return <QuoteStatus state={quoteState} />;
}
