import { approvalRoutes } from '../screens/approvals/routes';
import { cartRoutes } from '../screens/cart/routes';
import { catalogueRoutes } from '../screens/catalogue/routes';
import { countRoutes } from '../screens/counts/routes';
import { customerNumberRoutes } from '../screens/customerNumbers/routes';
import { dashboardRoutes } from '../screens/dashboard/routes';
import { inboxRoutes } from '../screens/inbox/routes';
import { invoiceRoutes } from '../screens/invoices/routes';
import { labelRoutes } from '../screens/labels/routes';
import { masterDataRoutes } from '../screens/masterData/routes';
import { orderRoutes } from '../screens/orders/routes';
import { passkeyRoutes } from '../screens/passkeys/routes';
import { priceListRoutes } from '../screens/priceLists/routes';
import { probeRoutes } from '../screens/probe/routes';
import { punchOutRoutes } from '../screens/punchOut/routes';
import { receiptRoutes } from '../screens/receipts/routes';
import { settingsRoutes } from '../screens/settings/routes';
import { stockRoutes } from '../screens/stock/routes';
import { stockReportRoutes } from '../screens/stockReports/routes';
import { temperatureLogRoutes } from '../screens/temperatureLog/routes';
import { transactionRoutes } from '../screens/transactions/routes';
import { transferRoutes } from '../screens/transfers/routes';

/** Every screen of an open organisation, by route name. `config/menu.js` says which are tabs. */
export const ROUTES = {
  ...dashboardRoutes,
  ...catalogueRoutes,
  ...cartRoutes,
  ...orderRoutes,
  ...approvalRoutes,
  ...transactionRoutes,
  ...masterDataRoutes,
  ...priceListRoutes,
  ...passkeyRoutes,
  ...stockRoutes,
  ...transferRoutes,
  ...receiptRoutes,
  ...probeRoutes,
  ...countRoutes,
  ...labelRoutes,
  ...stockReportRoutes,
  ...temperatureLogRoutes,
  ...inboxRoutes,
  ...customerNumberRoutes,
  ...invoiceRoutes,
  ...punchOutRoutes,
  ...settingsRoutes,
};
