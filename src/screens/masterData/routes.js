// STUB
export const masterDataRoutes = { MasterData: () => null };
