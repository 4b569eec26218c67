// STUB
export const masterDataReopenActions = {};
