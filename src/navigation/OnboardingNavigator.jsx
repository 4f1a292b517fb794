import { Screen } from '../components';
import { StackNavigator } from './StackNavigator';

export function OnboardingNavigator() {
  return <StackNavigator routes={{ Start: Screen }} />;
}
