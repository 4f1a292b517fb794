import { TransferScreen } from './TransferScreen';

export const transferRoutes = { Transfer: TransferScreen };
