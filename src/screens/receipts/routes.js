import { DeliveriesScreen } from './DeliveriesScreen';
import { DeliveryScanScreen } from './DeliveryScanScreen';
import { GoodsReceiptScreen } from './GoodsReceiptScreen';
import { ReceiptScanScreen } from './ReceiptScanScreen';
import { ReceiveGoodsScreen } from './ReceiveGoodsScreen';

export const receiptRoutes = {
  Deliveries: DeliveriesScreen,
  DeliveryScan: DeliveryScanScreen,
  ReceiveGoods: ReceiveGoodsScreen,
  ReceiptScan: ReceiptScanScreen,
  GoodsReceipt: GoodsReceiptScreen,
};
