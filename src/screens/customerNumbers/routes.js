// STUB
export const customerNumberRoutes = {};
