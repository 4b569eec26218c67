import { TransferFormScreen } from './TransferFormScreen';
import { TransferScreen } from './TransferScreen';
import { TransfersScreen } from './TransfersScreen';

export const transferRoutes = {
  Transfers: TransfersScreen,
  Transfer: TransferScreen,
  TransferForm: TransferFormScreen,
};
