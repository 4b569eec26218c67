import { setTimeout as sleep } from 'node:timers/promises';

import { ACTIONS_BY_ROLE, EFFECT_QUERIES } from './actions';
import { createHotel } from './hotel';
import { findViolations } from './invariants';
import { startFaultyPhone } from './phone';
import { waitUntil } from '../../dev/environment/processes';
import { isUnsent, isUpload, selectNextRequest } from '../../src/domain/queue';
import {
  selectPendingCount,
  selectRefusedChanges,
  selectSyncFailure,
  selectWaitingChanges,
} from '../../src/store/selectors';
import { retryChange } from '../../src/store/sync/queueThunks';

const MAX_PENDING_COUNT = 50;
const CHANGES_BETWEEN_SERVER_FAULTS = [100, 1500];
const DAY_MILLISECONDS = 86_400_000;

/** Runs `thunk`, and notes the changes that it stored. A thunk that rejects confirms nothing to the user. */
async function runUserAction(phone, thunk, progress) {
  const knownIds = new Set(phone.listChanges().map((change) => change.docId));
  if (
    !(await phone.dispatch(thunk).then(
      () => true,
      () => false,
    ))
  )
    return;
  for (const { entity, docId } of phone
    .listChanges()
    .filter((change) => EFFECT_QUERIES[change.entity] && !knownIds.has(change.docId))) {
    phone.confirmedChanges.set(docId, { entity, docId });
    progress.addChange();
  }
}

async function injectPhoneFaults(phone, { chance, count }) {
  if (!phone.isOffline && chance.occurs(0.02) && count('phone went offline')) phone.isOffline = true;
  if (chance.occurs(0.01) && count('clock changed')) {
    phone.clockError = chance.pickInteger(-DAY_MILLISECONDS, DAY_MILLISECONDS);
  }
  if (chance.occurs(0.01) && count('app killed')) await phone.restart();
}

function pickThunk(phone, context) {
  const { chance } = context;
  const refusal = chance.occurs(0.01) && chance.pickItem(phone.select(selectRefusedChanges));
  if (refusal) return retryChange(refusal.id);
  const actions = phone.member.roles.flatMap((role) => ACTIONS_BY_ROLE[role]);
  return chance.pickItem(actions)({ ...context, phone });
}

async function simulateUser(phone, context, progress) {
  const { chance } = context;
  while (!progress.isDone()) {
    await sleep(chance.pickInteger(0, 40));
    if (chance.occurs(0.1)) phone.isOffline = false;
    if (!(await phone.reopenWorkspace())) continue;
    // The user pulls to refresh, instead of waiting for the backoff.
    if (phone.select(selectSyncFailure) && chance.occurs(0.3)) phone.sync();
    const isKeepingUp =
      phone.select(selectPendingCount) - phone.select(selectWaitingChanges).size < MAX_PENDING_COUNT;
    const thunk = isKeepingUp && pickThunk(phone, context);
    if (!thunk) continue;
    await runUserAction(phone, thunk, progress);
    await injectPhoneFaults(phone, context);
  }
}

async function changePermissions({ hotel, chance, count }, progress) {
  const variants = [
    { active: false },
    { roles: ['storekeeper'] },
    ...hotel.locationIds.map((id) => ({ locationIds: [id] })),
  ];
  while (!progress.isDone()) {
    await sleep(chance.pickInteger(2000, 12_000));
    const member = chance.pickItem(hotel.members);
    // The API may be down just now.
    await hotel.setPermissions(member, chance.pickItem(variants)).then(
      () => count('permissions changed'),
      () => {},
    );
    await sleep(chance.pickInteger(200, 1500));
    await waitUntil(() => hotel.setPermissions(member).catch(() => false), 'the permissions to be restored');
  }
}

/** Injects each fault at least once. */
async function injectServerFaults({ server, chance, changeCount }, progress) {
  for (let index = 0; !progress.isDone() || index < server.faults.length; index += 1) {
    const dueCount =
      progress.getCount() + Math.min(chance.pickInteger(...CHANGES_BETWEEN_SERVER_FAULTS), changeCount / 3.5);
    while (!progress.isDone() && progress.getCount() < dueCount) await sleep(50);
    await server.faults[index % server.faults.length]();
  }
}

async function settlePhone(phone) {
  Object.assign(phone, { hasFaults: false, isOffline: false });
  await waitUntil(async () => {
    if (!(await phone.reopenWorkspace())) return false;
    await phone.sync();
    const changes = phone.listChanges();
    return (
      phone.select(selectSyncFailure) === null &&
      selectNextRequest(changes).length === 0 &&
      !changes.filter(isUpload).some(isUnsent)
    );
  }, `${phone.member.displayName} to send its queue`);
}

/** Lets six phones work in a new hotel under faults, then ends the faults and returns the violations. */
export async function simulateHotel({ server, chance, count, changeCount, breaksCursor }) {
  const hotel = await createHotel(server);
  const createContext = () => ({ server, hotel, count, changeCount, breaksCursor, chance: chance.fork() });
  const phones = await Promise.all(hotel.members.map((member) => startFaultyPhone(member, createContext())));
  let confirmedCount = 0;
  const progress = {
    getCount: () => confirmedCount,
    isDone: () => confirmedCount >= changeCount,
    addChange: () => (confirmedCount += 1) && count('confirmed changes'),
  };

  phones.forEach((phone) => (phone.hasFaults = true));
  await Promise.all([
    ...phones.map((phone) => simulateUser(phone, createContext(), progress)),
    changePermissions(createContext(), progress),
    injectServerFaults(createContext(), progress),
  ]);
  await Promise.all(phones.map(settlePhone));
  // The worker's e-mails change orders too, and a killed worker's claim lasts minutes.
  await waitUntil(async () => {
    await server.query('UPDATE outbox_emails SET next_attempt_at = NULL WHERE next_attempt_at <= now()');
    const getVersion = async () =>
      (await server.query('SELECT version FROM sync_states WHERE org_id = $1', hotel.id))[0].version;
    const version = await getVersion();
    await sleep(2000);
    return version === (await getVersion());
  }, 'the server to become idle');

  const violations = await findViolations({ server, hotel, phones, count });
  phones.forEach((phone) => phone.kill());
  server.messages.length = 0;
  return violations;
}
