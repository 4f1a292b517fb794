import { Screen } from '../../components';

export function BonusesScreen() {
  return <Screen />;
}
