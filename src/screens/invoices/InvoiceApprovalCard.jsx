// STUB
const NONE = [];
export const invoiceApprovalType = {
  entity: 'invoice',
  selectWaiting: () => NONE,
  selectDecisions: () => NONE,
  Card: () => null,
};
