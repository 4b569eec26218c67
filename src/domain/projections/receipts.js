// STUB
export const receiptProjections = {};
