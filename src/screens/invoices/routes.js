import { InvoiceFormScreen } from './InvoiceFormScreen';
import { InvoiceOrdersScreen } from './InvoiceOrdersScreen';
import { InvoiceScreen } from './InvoiceScreen';
import { InvoicesScreen } from './InvoicesScreen';

export const invoiceRoutes = {
  Invoices: InvoicesScreen,
  Invoice: InvoiceScreen,
  InvoiceOrders: InvoiceOrdersScreen,
  InvoiceForm: InvoiceFormScreen,
};
