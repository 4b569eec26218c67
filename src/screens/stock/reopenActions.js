import { discardChange } from '../../store/sync/queueThunks';

/** Each of these screens takes the change's payload as its initial values. */
const buildReopenAction = (routeName) => ({
  thunk: (change) => discardChange(change.id),
  route: (change) => [routeName, change.payload],
});

export const stockReopenActions = {
  writeOff: buildReopenAction('WriteOffForm'),
  transfer: buildReopenAction('TransferForm'),
  transferBooking: buildReopenAction('Transfer'),
};
