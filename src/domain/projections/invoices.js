// STUB
export const invoiceProjections = {};
