import { BiometricOfferScreen } from '../screens/Auth/BiometricOfferScreen';
import { StackNavigator } from './StackNavigator';

export function BiometricOfferNavigator() {
  return <StackNavigator routes={{ BiometricOffer: BiometricOfferScreen }} />;
}
