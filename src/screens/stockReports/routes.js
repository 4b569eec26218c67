// STUB
export const stockReportRoutes = {};
