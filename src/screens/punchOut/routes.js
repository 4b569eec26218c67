// STUB
export const punchOutRoutes = {};
