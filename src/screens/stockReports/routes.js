import { CountVarianceScreen } from './CountVarianceScreen';
import { StockReportsScreen } from './StockReportsScreen';

export const stockReportRoutes = { StockReports: StockReportsScreen, CountVariance: CountVarianceScreen };
