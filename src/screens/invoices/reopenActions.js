export const invoiceReopenActions = {
  invoice: {
    // The refused change stays queued until the form replaces it, so leaving the form loses nothing.
    thunk: () => () => undefined,
    route: (change) => [
      'InvoiceForm',
      { draftId: change.id, payload: change.payload, replacedChangeId: change.id },
    ],
  },
};
