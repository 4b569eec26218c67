// STUB
export function ProbeRow() {
  return null;
}
