// The tone of each status of the documents other than orders. Its text is `<feature>.status.<status>`.

export const RECEIPT_STATUS_TONES = { posted: 'success', reversed: 'secondary' };

export const TRANSFER_STATUS_TONES = {
  requested: 'accent',
  approved: 'primary',
  booked: 'success',
  cancelled: 'secondary',
  rejected: 'danger',
};

/** A write-off's status is its reason. */
export const WRITE_OFF_STATUS_TONES = { consumption: 'secondary', waste: 'danger' };

export const COUNT_STATUS_TONES = {
  open: 'primary',
  counting: 'primary',
  submitted: 'accent',
  approved: 'success',
  recounted: 'secondary',
  cancelled: 'secondary',
};

export const INVOICE_STATUS_TONES = {
  pending: 'accent',
  approved: 'success',
  rejected: 'danger',
  withdrawn: 'secondary',
};
