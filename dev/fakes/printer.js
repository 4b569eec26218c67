// STUB
export function createFakePrinter() {
  return {};
}
