import { createHmac } from 'node:crypto';

import { addDeviceFaults } from './faultyDevices';
import { selectChanges, selectIsWorkspaceOpen } from '../../src/store/selectors';
import { selectProfile } from '../../src/store/session/sessionSlice';
import { activateMembership, refreshMemberships } from '../../src/store/session/sessionThunks';
import { createHeadlessPhone } from '../headlessPhone';

function createExpiredToken(userId, secret) {
  const encode = (value) => Buffer.from(JSON.stringify(value)).toString('base64url');
  const content = `${encode({ alg: 'HS256', typ: 'JWT' })}.${encode({ sub: userId, aud: 'access', exp: 1 })}`;
  return `${content}.${createHmac('sha256', secret).update(content).digest('base64url')}`;
}

/** A signed-in phone of `member`, whose devices fail while `phone.hasFaults`. */
export async function startFaultyPhone(member, options) {
  const { server } = options;
  const phone = {
    ...createHeadlessPhone(server, (services, run) => addDeviceFaults(services, { ...options, phone, run })),
    member,
    expiredToken: createExpiredToken(member.userId, server.env.JWT_SECRET),
    hasFaults: false,
    isOffline: false,
    clockError: 0,
    // The changes that a screen would have confirmed, by `docId`.
    confirmedChanges: new Map(),

    /** What a user does at the failure screen or the organisation picker. Resolves to whether it helped. */
    async reopenWorkspace() {
      if (phone.select(selectIsWorkspaceOpen) && phone.select(selectProfile)) return true;
      await phone.restart();
      await phone
        .dispatch(refreshMemberships())
        .then(() => phone.dispatch(activateMembership(member.id)))
        .catch(() => {});
      return phone.select(selectIsWorkspaceOpen);
    },

    listChanges: () => phone.select(selectChanges),
  };

  await phone.restart();
  await phone.signIn(member.email);
  return phone;
}
