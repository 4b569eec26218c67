import { InboxScreen } from './InboxScreen';

export const inboxRoutes = { Inbox: InboxScreen };
