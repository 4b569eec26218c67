// STUB
export function createFakePasskeys() {
  return {};
}
