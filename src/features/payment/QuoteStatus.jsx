import { useNavigation } from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Badge, Text } from '../../components';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useErrorText } from '../../hooks/useErrorText';
import { useFormat } from '../../hooks/useFormat';
import { useAccount } from '../../services/account';

/** `earning` is a quote's earning or a transaction. Renders nothing if it earns nothing. */
export function EarningBadge({ earning }) {
  const { t } = useTranslation();
  const { formatMoney, formatMegabytes } = useFormat();
  const parts = [
    earning.cashback_minor > 0 &&
      t('payment.cashback', { amount: formatMoney(earning.cashback_minor, { isSigned: true }) }),
    earning.is_cashback_capped && t('payment.capReached'),
    earning.gb_earned_mb > 0 && `+${formatMegabytes(earning.gb_earned_mb)}`,
  ].filter(Boolean);
  return parts.length > 0 ? (
    <Badge icon={Sparkles} label={parts.join(' · ')} className="self-center" />
  ) : null;
}

export function AvailableBalance() {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const account = useAccount().data;
  return (
    <Text variant="small" tone="muted" className="text-center">
      {account ? t('payment.available', { amount: formatMoney(account.balance_minor) }) : ' '}
    </Text>
  );
}

/** Says why a payment cannot go ahead, and offers the way out. */
export function PaymentProblem({ problem, onRetry }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const navigation = useNavigation();
  const message = useErrorText()(problem);
  useAnnouncement(message);

  const remedies = {
    insufficient_balance: () => ({
      prefix: `${t('payment.available', { amount: formatMoney(problem.details.available_minor) })} · `,
      label: t('payment.topUp'),
      onPress: () => navigation.navigate('TopUp', { isAboveDraft: true }),
    }),
    card_frozen: () => ({
      label: t('payment.unfreeze'),
      onPress: () => navigation.navigate('Card'),
    }),
    kyc_not_approved: () => ({
      label: t('actions.contactSupport'),
      onPress: () => navigation.navigate('Support'),
    }),
  };
  const retry = problem.isOutcomeUnknown &&
    onRetry && { label: t('actions.retry'), onPress: () => onRetry() };
  const remedy = remedies[problem.code]?.() ?? retry;

  return (
    <View className="items-center gap-2">
      <Text role="alert" variant="small" weight="semibold" tone="danger" className="text-center">
        {message}
      </Text>
      {remedy && (
        <Pressable
          role="button"
          hitSlop={4}
          onPress={remedy.onPress}
          className="min-h-9 justify-center rounded-full bg-surface px-3.5 active:opacity-70"
        >
          <Text variant="small" weight="semibold" className="text-center">
            {remedy.prefix}
            <Text variant="small" weight="semibold" tone="accent">
              {remedy.label}
            </Text>
          </Text>
        </Pressable>
      )}
    </View>
  );
}

/** Goes below the amount. `state` is what `useQuote` returns. */
export function QuoteStatus({ state }) {
  return (
    <View className="min-h-7 justify-center">
      {state.problem ? (
        <PaymentProblem problem={state.problem} onRetry={state.refetch} />
      ) : (
        state.quote && <EarningBadge earning={state.quote.earning} />
      )}
    </View>
  );
}
