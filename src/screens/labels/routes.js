// STUB
export const labelRoutes = {};
