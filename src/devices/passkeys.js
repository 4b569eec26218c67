// STUB
export const passkeys = {};
