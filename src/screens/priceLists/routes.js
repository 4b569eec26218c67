// STUB
export const priceListRoutes = {};
