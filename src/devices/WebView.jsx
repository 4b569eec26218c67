// STUB
export function WebView() {
  return null;
}
