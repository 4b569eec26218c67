// STUB
export const transferProjections = {};
