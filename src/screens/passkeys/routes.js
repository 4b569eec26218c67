import { PasskeysScreen } from './PasskeysScreen';

export const passkeyRoutes = { Passkeys: PasskeysScreen };
