import { ScrollView } from 'react-native';

import { QueryView, useListContentStyle } from '../../components';
import { useAccount } from '../../services/account';
import { useTerminalCatalog } from '../../services/terminals';
import { CashSteps } from './CashSteps';
import { TopUpCodePanel } from './TopUpCodePanel';

export function TerminalTopUpPanel() {
  const contentStyle = useListContentStyle();
  const accountQuery = useAccount();
  const catalogQuery = useTerminalCatalog();
  return (
    <ScrollView contentContainerStyle={[contentStyle, { gap: 12 }]}>
      <QueryView query={accountQuery}>
        {({ holder }) => <TopUpCodePanel phone={holder.phone} catalog={catalogQuery.data} />}
      </QueryView>
      <CashSteps />
    </ScrollView>
  );
}
