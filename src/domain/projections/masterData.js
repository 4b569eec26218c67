// STUB
export const masterDataProjections = {};
