// STUB
export const transferRoutes = {};
