// STUB
export const countRoutes = {};
