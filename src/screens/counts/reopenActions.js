import { joinUnclosedCount, moveRefusedEntries } from '../../store/countEntries';

export const countReopenActions = {
  countEntry: { thunk: moveRefusedEntries, route: () => ['Counts'] },
  inventoryCount: { thunk: joinUnclosedCount, route: () => ['Counts'] },
};
