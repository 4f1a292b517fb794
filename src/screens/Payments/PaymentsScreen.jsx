import { Screen } from '../../components';

export function PaymentsScreen() {
  return <Screen />;
}
