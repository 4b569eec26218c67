import { render, screen, userEvent } from '@testing-library/react-native';

import { REQUESTER, startSignedInPhone } from './testPhone';
import { App } from '../src/App';

// The sync scheduler and the charts leave timers behind, which must not outlive a test.
beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));
afterEach(() => jest.clearAllTimers());

/** Renders the whole app, signed in as `email`. `prepare(phone)` first acts on the same phone's storage. */
export async function renderApp({ email = REQUESTER, backend, prepare } = {}) {
  const phone = await startSignedInPhone(email, backend && { backend });
  await prepare?.(phone);
  await phone.kill();
  await render(<App services={phone.services} />);
  await screen.findByText('Hotel Seeblick');

  const user = userEvent.setup({ advanceTimers: jest.advanceTimersByTime });
  return {
    user,
    backend: phone.backend,
    services: phone.services,
    /** Presses the last matching control, which is the one on top. */
    press: async (name, role = 'button') => user.press((await screen.findAllByRole(role, { name })).at(-1)),
  };
}
