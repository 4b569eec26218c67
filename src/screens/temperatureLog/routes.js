// STUB
export const temperatureLogRoutes = {};
