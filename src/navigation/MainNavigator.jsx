import { authRoutes } from '../screens/Auth/routes';
import { bonusesRoutes } from '../screens/Bonuses/routes';
import { cardRoutes } from '../screens/Card/routes';
import { cardReadyRoutes } from '../screens/CardReady/routes';
import { historyRoutes } from '../screens/History/routes';
import { mobileTopUpRoutes } from '../screens/MobileTopUp/routes';
import { notificationsRoutes } from '../screens/Notifications/routes';
import { partnersRoutes } from '../screens/Partners/routes';
import { paymentsRoutes } from '../screens/Payments/routes';
import { profileRoutes } from '../screens/Profile/routes';
import { receiptRoutes } from '../screens/Receipt/routes';
import { supportRoutes } from '../screens/Support/routes';
import { terminalsRoutes } from '../screens/Terminals/routes';
import { topUpRoutes } from '../screens/TopUp/routes';
import { transferRoutes } from '../screens/Transfer/routes';
import { verificationRoutes } from '../screens/Verification/routes';
import { MainServices } from './MainServices';
import { StackNavigator } from './StackNavigator';
import { TabNavigator } from './TabNavigator';

export const MAIN_ROUTES = {
  Tabs: TabNavigator,
  ...authRoutes,
  ...bonusesRoutes,
  ...cardRoutes,
  ...cardReadyRoutes,
  ...historyRoutes,
  ...mobileTopUpRoutes,
  ...notificationsRoutes,
  ...partnersRoutes,
  ...paymentsRoutes,
  ...profileRoutes,
  ...receiptRoutes,
  ...supportRoutes,
  ...terminalsRoutes,
  ...topUpRoutes,
  ...transferRoutes,
  ...verificationRoutes,
};

export function MainNavigator({ initialRouteName = 'Tabs' }) {
  return (
    <>
      <StackNavigator routes={MAIN_ROUTES} initialRouteName={initialRouteName} />
      <MainServices />
    </>
  );
}
