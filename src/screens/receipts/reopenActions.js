// STUB
export const receiptReopenActions = {};
