export const notificationProjections = {
  'notificationRead/create'({ payload, createdAt }, view) {
    for (const id of payload.notificationIds) {
      const notification = view.getDocument('notifications', id);
      if (notification && !notification.readAt) {
        view.putDocument('notifications', { ...notification, readAt: createdAt });
      }
    }
  },
};
