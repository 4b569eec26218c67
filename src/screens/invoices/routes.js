// STUB
export const invoiceRoutes = { Invoices: () => null };
