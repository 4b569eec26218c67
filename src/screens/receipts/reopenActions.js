import { reopenRefusedReceipt } from '../../store/receipts';

export const receiptReopenActions = {
  goodsReceipt: {
    thunk: reopenRefusedReceipt,
    route: ({ payload }) => ['ReceiveGoods', { orderId: payload.orderId }],
  },
};
