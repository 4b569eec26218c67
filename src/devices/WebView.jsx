import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { BackHandler, Platform, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { WebView as NativeWebView } from 'react-native-webview';

/**
 * A browser that starts at `url` with no cookies. `ref` gets `goBack()` and `reload()`. `onLoad()` is called
 * after each page, and `renderFailure()` covers a page that could not be loaded.
 */
export function WebView({ ref, url, label, style, renderFailure, onLoad, onCanGoBackChange }) {
  const nativeView = useRef(null);
  const [canGoBack, setCanGoBack] = useState(false);
  // Android cannot reuse a web view whose renderer process has died.
  const [isRendererGone, setIsRendererGone] = useState(false);

  useImperativeHandle(ref, () => ({
    goBack: () => nativeView.current?.goBack(),
    reload: () => (nativeView.current ? nativeView.current.reload() : setIsRendererGone(false)),
  }));

  useEffect(() => {
    if (!canGoBack || isRendererGone) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      nativeView.current.goBack();
      return true;
    });
    return () => subscription.remove();
  }, [canGoBack, isRendererGone]);

  function handleNavigation(state) {
    setCanGoBack(state.canGoBack);
    onCanGoBackChange(state.canGoBack);
  }

  return (
    // WKWebView avoids the keyboard by itself.
    <KeyboardAvoidingView
      behavior="padding"
      enabled={Platform.OS === 'android'}
      style={[styles.frame, style]}
    >
      {isRendererGone ? (
        renderFailure()
      ) : (
        <NativeWebView
          ref={nativeView}
          source={{ uri: url }}
          aria-label={label}
          // Colleagues share phones, so no shop session may outlive its visit.
          incognito
          // By default Android loads `target="_blank"` outside this view, which loses a basket posted that way.
          setSupportMultipleWindows={false}
          startInLoadingState
          renderError={renderFailure}
          onLoadEnd={() => onLoad()}
          onNavigationStateChange={handleNavigation}
          onContentProcessDidTerminate={() => nativeView.current.reload()}
          onRenderProcessGone={() => setIsRendererGone(true)}
        />
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
});
