import { useIsFocused } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { BackHandler, Linking, StyleSheet } from 'react-native';
import { WebView as NativeWebView } from 'react-native-webview';
import type { WebView } from '@/lib/device/webView';

/** The library's own list matches prefixes, so all is let through to the exact check below. */
const ANY_ORIGIN = ['*'];

const originOf = (url: string) => /^https?:\/\/[^/?#]+/i.exec(url)?.[0].toLowerCase();

export const PhoneWebView: WebView = ({ url, title, onLoad, onFail, takeOver }) => {
  const view = useRef<NativeWebView>(null);
  const [canGoBack, setCanGoBack] = useState(false);
  // A notification can open another screen above this one.
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!canGoBack || !isFocused) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      view.current?.goBack();
      return true;
    });
    return () => subscription.remove();
  }, [canGoBack, isFocused]);

  function mayLoad(address: string) {
    if (originOf(address) === originOf(url)) return !takeOver(address);
    // A phone with no app for the link refuses it, and the page simply stays.
    if (/^(https?|mailto|tel):/i.test(address)) Linking.openURL(address).catch(() => {});
    return false;
  }

  return (
    <NativeWebView
      ref={view}
      accessibilityLabel={title}
      source={{ uri: url }}
      style={styles.view}
      incognito
      allowsBackForwardNavigationGestures
      setSupportMultipleWindows={false}
      originWhitelist={ANY_ORIGIN}
      onShouldStartLoadWithRequest={(request) => mayLoad(request.url)}
      onNavigationStateChange={(state) => setCanGoBack(state.canGoBack)}
      onLoad={onLoad}
      onError={onFail}
      onContentProcessDidTerminate={onFail}
      onRenderProcessGone={onFail}
    />
  );
};

const styles = StyleSheet.create({ view: { backgroundColor: 'transparent' } });
