/** Keyed by `getDisplayStatus(order)`. Its text is `orders.status.<status>`. */
export const ORDER_STATUS_TONES = {
  draft: 'warning',
  pending: 'accent',
  approved: 'success',
  rejected: 'danger',
  sent: 'primary',
  partlyReceived: 'accent',
  received: 'success',
  closed: 'secondary',
  cancelled: 'secondary',
};

/** Keyed by a history event's `kind`. Its text is `orders.events.<kind>`. */
export const ORDER_EVENT_KINDS = {
  submitted: { icon: 'cart-check', tone: 'primary' },
  approved: { icon: 'check', tone: 'success' },
  rejected: { icon: 'close', tone: 'danger' },
  rescheduled: { icon: 'calendar-arrow-right', tone: 'warning' },
  sent: { icon: 'send', tone: 'primary' },
  resent: { icon: 'email-sync-outline', tone: 'primary' },
  cancellationRequested: { icon: 'cancel', tone: 'warning' },
  cancelled: { icon: 'cancel', tone: 'secondary' },
  closed: { icon: 'archive-outline', tone: 'secondary' },
  confirmed: { icon: 'calendar-check-outline', tone: 'success' },
  deliveryNoteAdded: { icon: 'file-document-outline', tone: 'primary' },
  deliveryNoteRemoved: { icon: 'file-remove-outline', tone: 'secondary' },
  partlyReceived: { icon: 'truck-delivery-outline', tone: 'accent' },
  nothingReceived: { icon: 'truck-remove-outline', tone: 'danger' },
  received: { icon: 'truck-check-outline', tone: 'success' },
  receiptReversed: { icon: 'undo-variant', tone: 'warning' },
};
