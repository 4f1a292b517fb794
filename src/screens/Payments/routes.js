import { BillerFormScreen } from './BillerFormScreen';
import { BillerListScreen } from './BillerListScreen';
import { PayeeScreen } from './PayeeScreen';

export const paymentsRoutes = {
  BillerForm: BillerFormScreen,
  BillerList: BillerListScreen,
  Payee: PayeeScreen,
};
