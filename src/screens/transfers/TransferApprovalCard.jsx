// STUB
const NONE = [];
export const transferApprovalType = {
  entity: 'transfer',
  selectWaiting: () => NONE,
  selectDecisions: () => NONE,
  Card: () => null,
};
