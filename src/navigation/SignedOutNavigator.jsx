import { Screen } from '../components';
import { StackNavigator } from './StackNavigator';

export function SignedOutNavigator() {
  return <StackNavigator routes={{ Start: Screen }} />;
}
