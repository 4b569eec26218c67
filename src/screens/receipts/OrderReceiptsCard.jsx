// STUB
export function OrderReceiptsCard() {
  return null;
}
