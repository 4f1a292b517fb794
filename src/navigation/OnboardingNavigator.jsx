import { PasscodeSetupScreen } from '../screens/Auth/PasscodeSetupScreen';
import { RecoveryPasscodeScreen } from '../screens/Auth/RecoveryPasscodeScreen';
import { recoveryRoutes } from '../screens/Recovery/routes';
import { supportRoutes } from '../screens/Support/routes';
import { verificationRoutes } from '../screens/Verification/routes';
import { StackNavigator } from './StackNavigator';

const ONBOARDING_ROUTES = {
  ...verificationRoutes,
  PasscodeSetup: PasscodeSetupScreen,
  RecoveryPasscode: RecoveryPasscodeScreen,
  ...recoveryRoutes,
  ...supportRoutes,
};

/** From the SMS code to the first passcode. The server's state decides where it resumes. */
export function OnboardingNavigator() {
  return <StackNavigator routes={ONBOARDING_ROUTES} initialRouteName="Verification" />;
}
