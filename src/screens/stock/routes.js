// STUB
export const stockRoutes = { Stock: () => null };
