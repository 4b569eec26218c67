import { OrderListScreen } from './OrderListScreen';
import { OrderScreen } from './OrderScreen';
import { OrdersScreen } from './OrdersScreen';

export const orderRoutes = { Orders: OrdersScreen, Order: OrderScreen, OrderList: OrderListScreen };
