/** Keyed by a notification's `kind`. Its text is `notifications.kinds.<kind>`. */
export const NOTIFICATION_KINDS = {
  approvalNeeded: { icon: 'clock-check-outline', tone: 'accent' },
  approvalReminder: { icon: 'timer-sand', tone: 'accent' },
  approverMissing: { icon: 'account-alert-outline', tone: 'danger' },
  orderApproved: { icon: 'check', tone: 'success' },
  orderRejected: { icon: 'close', tone: 'danger' },
  orderQuestion: { icon: 'comment-question-outline', tone: 'info' },
  orderAnswer: { icon: 'comment-text-outline', tone: 'info' },
  orderRescheduled: { icon: 'calendar-arrow-right', tone: 'warning' },
  orderClosed: { icon: 'archive-outline', tone: 'secondary' },
  orderEmailFailed: { icon: 'email-alert-outline', tone: 'danger' },
};
