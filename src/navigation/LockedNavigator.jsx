import { UnlockScreen } from '../screens/Auth/UnlockScreen';
import { supportRoutes } from '../screens/Support/routes';
import { StackNavigator } from './StackNavigator';

export function LockedNavigator() {
  return <StackNavigator routes={{ Unlock: UnlockScreen, ...supportRoutes }} />;
}
