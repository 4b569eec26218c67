import { DashboardScreen } from './DashboardScreen';
import { NotificationsScreen } from './NotificationsScreen';

export const dashboardRoutes = { Dashboard: DashboardScreen, Notifications: NotificationsScreen };
