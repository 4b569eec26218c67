// STUB
export const inboxRoutes = { Inbox: () => null };
