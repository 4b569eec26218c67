// STUB
export const passkeyRoutes = {};
