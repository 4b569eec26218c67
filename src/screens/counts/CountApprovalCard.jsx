// STUB
const NONE = [];
export const countApprovalType = {
  entity: 'inventoryCount',
  selectWaiting: () => NONE,
  selectDecisions: () => NONE,
  Card: () => null,
};
