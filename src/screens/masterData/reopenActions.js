import { MASTER_ENTITY_SCREENS } from '../../config/masterEntities';

// The refused change stays queued until its form is saved, so leaving the form loses nothing.
const keepChangeQueued = () => () => {};

export const masterDataReopenActions = Object.fromEntries(
  Object.entries(MASTER_ENTITY_SCREENS).map(([entity, { route }]) => [
    entity,
    { thunk: keepChangeQueued, route: (change) => [route, { refusedChangeId: change.id }] },
  ]),
);
