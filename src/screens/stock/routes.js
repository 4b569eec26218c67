import { FillToParScreen } from './FillToParScreen';
import { StockLevelScreen } from './StockLevelScreen';
import { StockScreen } from './StockScreen';
import { WriteOffFormScreen } from './WriteOffFormScreen';
import { WriteOffScreen } from './WriteOffScreen';

export const stockRoutes = {
  Stock: StockScreen,
  StockLevel: StockLevelScreen,
  FillToPar: FillToParScreen,
  WriteOff: WriteOffScreen,
  WriteOffForm: WriteOffFormScreen,
};
