import { CustomerNumberRequestScreen } from './CustomerNumberRequestScreen';
import { CustomerNumbersScreen } from './CustomerNumbersScreen';

export const customerNumberRoutes = {
  CustomerNumbers: CustomerNumbersScreen,
  CustomerNumberRequest: CustomerNumberRequestScreen,
};
