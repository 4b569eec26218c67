import { createSelector } from '@reduxjs/toolkit';

import { selectDocuments } from './selectors';
import { sortBy } from '../utils/collections';
import { enqueueChanges } from './sync/queueThunks';

export const selectNotifications = createSelector(
  [(state) => selectDocuments(state, 'notifications')],
  (notifications) => sortBy(notifications, (notification) => notification.createdAt, 'descending'),
);

export const selectUnreadNotifications = createSelector([selectNotifications], (notifications) =>
  notifications.filter((notification) => !notification.readAt),
);

export const markNotificationsRead = (notifications) =>
  enqueueChanges({
    entity: 'notificationRead',
    payload: { notificationIds: notifications.map(({ id }) => id) },
  });
