import { Screen } from '../../components';

export function HistoryScreen() {
  return <Screen />;
}
