// The in-app browser. It stores nothing, because it shows payslips.
import { WebView as NativeWebView } from 'react-native-webview';

export const WebView = ({ uri, onLoadEnd, onError, onHttpError }) => (
  <NativeWebView
    incognito
    cacheEnabled={false}
    allowsLinkPreview={false}
    source={{ uri }}
    onLoadEnd={onLoadEnd}
    onError={onError}
    onHttpError={onHttpError}
  />
);
