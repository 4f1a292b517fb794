import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useErrorText } from '../../hooks/useErrorText';
import { useFormat } from '../../hooks/useFormat';
import { ProblemMessage } from './ProblemMessage';

/** Says why a payment cannot go ahead, and offers the remedy. */
export function PaymentProblem({ problem, onRetry }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const navigation = useNavigation();
  const message = useErrorText()(problem);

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

  return <ProblemMessage message={message} action={remedies[problem.code]?.() ?? retry} />;
}
