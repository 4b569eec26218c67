// STUB
export function PasskeysRow() {
  return null;
}
