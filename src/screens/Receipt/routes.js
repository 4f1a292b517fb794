import { ReceiptScreen } from './ReceiptScreen';

export const receiptRoutes = { Receipt: ReceiptScreen };
