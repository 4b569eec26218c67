// STUB
export const receiptRoutes = {};
