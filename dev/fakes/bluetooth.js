// STUB
export function createFakeBluetooth() {
  return {};
}
