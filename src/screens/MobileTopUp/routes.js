import { MobileNumberScreen } from './MobileNumberScreen';
import { MobileTopUpScreen } from './MobileTopUpScreen';

export const mobileTopUpRoutes = {
  MobileTopUp: MobileTopUpScreen,
  MobileNumber: MobileNumberScreen,
};
