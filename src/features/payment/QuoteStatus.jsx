import { View } from 'react-native';

import { EarningBadge } from './EarningBadge';
import { PaymentProblem } from './PaymentProblem';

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
