import approvals from './approvals.json';
import cart from './cart.json';
import catalogue from './catalogue.json';
import common from './common.json';
import dashboard from './dashboard.json';
import inventory from './inventory.json';
import invoices from './invoices.json';
import masterData from './masterData.json';
import orders from './orders.json';
import passkeys from './passkeys.json';
import people from './people.json';
import priceLists from './priceLists.json';
import printing from './printing.json';
import probe from './probe.json';
import punchOut from './punchOut.json';
import receipts from './receipts.json';
import session from './session.json';
import stock from './stock.json';
import stockReports from './stockReports.json';
import suppliers from './suppliers.json';
import transactions from './transactions.json';
import transfers from './transfers.json';

export default [
  approvals,
  cart,
  catalogue,
  common,
  dashboard,
  inventory,
  invoices,
  masterData,
  orders,
  passkeys,
  people,
  priceLists,
  printing,
  probe,
  punchOut,
  receipts,
  session,
  stock,
  stockReports,
  suppliers,
  transactions,
  transfers,
];
