// STUB
export const supplierProjections = {};
