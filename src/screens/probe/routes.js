// STUB
export const probeRoutes = {};
