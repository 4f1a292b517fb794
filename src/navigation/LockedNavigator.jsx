import { ForgotPasscodeScreen } from '../screens/Auth/ForgotPasscodeScreen';
import { RecoveryCodeScreen } from '../screens/Auth/RecoveryCodeScreen';
import { RecoveryPasscodeScreen } from '../screens/Auth/RecoveryPasscodeScreen';
import { UnlockScreen } from '../screens/Auth/UnlockScreen';
import { recoveryRoutes } from '../screens/Recovery/routes';
import { supportRoutes } from '../screens/Support/routes';
import { StackNavigator } from './StackNavigator';

const ROUTES = {
  Unlock: UnlockScreen,
  ForgotPasscode: ForgotPasscodeScreen,
  RecoveryCode: RecoveryCodeScreen,
  RecoveryPasscode: RecoveryPasscodeScreen,
  ...recoveryRoutes,
  ...supportRoutes,
};

export function LockedNavigator() {
  return <StackNavigator routes={ROUTES} />;
}
