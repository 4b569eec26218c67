// STUB
export const stockReopenActions = {};
