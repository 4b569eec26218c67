// STUB
export function FakeSignaturePad() {
  return null;
}
