import approvals from './approvals.json';
import cart from './cart.json';
import catalogue from './catalogue.json';
import common from './common.json';
import dashboard from './dashboard.json';
import orders from './orders.json';
import priceLists from './priceLists.json';
import session from './session.json';
import transactions from './transactions.json';

export default [approvals, cart, catalogue, common, dashboard, orders, priceLists, session, transactions];
