// STUB
export function FakeWebView() {
  return null;
}
