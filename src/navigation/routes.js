import { approvalRoutes } from '../screens/approvals/routes';
import { cartRoutes } from '../screens/cart/routes';
import { catalogueRoutes } from '../screens/catalogue/routes';
import { dashboardRoutes } from '../screens/dashboard/routes';
import { orderRoutes } from '../screens/orders/routes';
import { settingsRoutes } from '../screens/settings/routes';
import { transactionRoutes } from '../screens/transactions/routes';

/** Every screen of an open organisation, by route name. `config/menu.js` says which are tabs. */
export const ROUTES = {
  ...dashboardRoutes,
  ...catalogueRoutes,
  ...cartRoutes,
  ...orderRoutes,
  ...approvalRoutes,
  ...transactionRoutes,
  ...settingsRoutes,
};
