import { View } from 'react-native';

/** An iframe, which can report neither a failed load nor its history. See `src/devices/WebView.jsx`. */
export function FakeWebView({ url, label, style, onLoad }) {
  return (
    <View style={[{ flex: 1 }, style]}>
      <iframe
        title={label}
        src={url}
        sandbox="allow-forms allow-same-origin allow-scripts"
        style={{ flex: 1, border: 0 }}
        onLoad={() => onLoad()}
      />
    </View>
  );
}
