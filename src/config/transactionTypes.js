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
};
