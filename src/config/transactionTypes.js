import {
  COUNT_STATUS_TONES,
  INVOICE_STATUS_TONES,
  RECEIPT_STATUS_TONES,
  TRANSFER_STATUS_TONES,
  WRITE_OFF_STATUS_TONES,
} from './documentStatuses';
import { ORDER_STATUS_TONES } from './orderStatuses';

/**
 * Keyed by a transaction's `type`, which is also its entity. Its texts are `transactions.types.<type>.*`,
 * and that of a status is `<statusKeyPrefix>.<status>`.
 */
export const TRANSACTION_TYPES = {
  order: {
    icon: 'receipt-text-outline',
    tone: 'primary',
    statusKeyPrefix: 'orders.status',
    statusTones: ORDER_STATUS_TONES,
  },
  goodsReceipt: {
    icon: 'truck-check-outline',
    tone: 'success',
    statusKeyPrefix: 'receipts.status',
    statusTones: RECEIPT_STATUS_TONES,
  },
  transfer: {
    icon: 'swap-horizontal-bold',
    tone: 'info',
    statusKeyPrefix: 'transfers.status',
    statusTones: TRANSFER_STATUS_TONES,
  },
  writeOff: {
    icon: 'delete-clock-outline',
    tone: 'danger',
    statusKeyPrefix: 'writeOffs.status',
    statusTones: WRITE_OFF_STATUS_TONES,
  },
  inventoryCount: {
    icon: 'clipboard-list-outline',
    tone: 'warning',
    statusKeyPrefix: 'inventory.status',
    statusTones: COUNT_STATUS_TONES,
  },
  invoice: {
    icon: 'file-document-outline',
    tone: 'accent',
    statusKeyPrefix: 'invoices.status',
    statusTones: INVOICE_STATUS_TONES,
  },
};
