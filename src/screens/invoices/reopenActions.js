// STUB
export const invoiceReopenActions = {};
