// STUB
export function SignaturePad() {
  return null;
}
