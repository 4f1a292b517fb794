import { StatementScreen } from './StatementScreen';
import { TransactionListScreen } from './TransactionListScreen';

export const historyRoutes = {
  Statement: StatementScreen,
  TransactionList: TransactionListScreen,
};
