import { WebView } from 'react-native-webview';

/** Shows the page at `url`. `onLoad` fires for each page that it goes on to, too. */
function Page({ url, title, onLoad, onError }) {
  return (
    <WebView
      source={{ uri: url }}
      accessibilityLabel={title}
      onLoad={() => onLoad()}
      onError={() => onError()}
      onHttpError={() => onError()}
      // The bank's cookies must not outlive the payment.
      incognito
      setSupportMultipleWindows={false}
    />
  );
}

export const webView = { Page };
