import { ColumnMappingScreen } from './ColumnMappingScreen';
import { ImportJobScreen } from './ImportJobScreen';
import { ImportReviewScreen } from './ImportReviewScreen';
import { PriceListImportScreen } from './PriceListImportScreen';

export const priceListRoutes = {
  PriceListImport: PriceListImportScreen,
  PriceListColumns: ColumnMappingScreen,
  PriceListReview: ImportReviewScreen,
  PriceListJob: ImportJobScreen,
};
