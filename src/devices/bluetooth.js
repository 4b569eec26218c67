// STUB
export const bluetooth = {};
