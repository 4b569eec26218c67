import { PriceChangesScreen } from './PriceChangesScreen';
import { TransactionsScreen } from './TransactionsScreen';

export const transactionRoutes = { Transactions: TransactionsScreen, PriceChanges: PriceChangesScreen };
