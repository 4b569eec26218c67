// STUB
export const printer = {};
