import { ColumnMappingScreen } from './ColumnMappingScreen';
import { ImportJobScreen } from './ImportJobScreen';
import { ImportReviewScreen } from './ImportReviewScreen';
import { PriceListImportScreen } from './PriceListImportScreen';
import { restrictToAdmins } from '../masterData/restrictToAdmins';

export const priceListRoutes = {
  PriceListImport: restrictToAdmins(PriceListImportScreen),
  PriceListColumns: restrictToAdmins(ColumnMappingScreen),
  PriceListReview: restrictToAdmins(ImportReviewScreen),
  PriceListJob: restrictToAdmins(ImportJobScreen),
};
