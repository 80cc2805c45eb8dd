import { type ReactNode, useMemo } from 'react';
import { WebView } from 'react-native-webview';

import type { DocumentViewProps } from '../platform/PlatformComponents';

/** The address of a document that is loaded from a string. */
const DOCUMENT_URL = 'about:blank';

export function NativeDocumentView({ html, onError }: DocumentViewProps): ReactNode {
  const source = useMemo(() => ({ html }), [html]);
  const reportProcessExit = (): void => onError(new Error('The web view’s content process exited'));
  return (
    <WebView
      source={source}
      javaScriptEnabled={false}
      domStorageEnabled={false}
      incognito
      cacheEnabled={false}
      // The library opens an address outside this list in the system browser. With `*`, the callback refuses it.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === DOCUMENT_URL}
      setSupportMultipleWindows={false}
      fraudulentWebsiteWarningEnabled={false}
      allowsLinkPreview={false}
      dataDetectorTypes={['none']}
      // Android would apply the system text size, which the PDF does not have. Pinching zooms instead.
      textZoom={100}
      onError={({ nativeEvent }) => onError(new Error(`The web view failed with code ${nativeEvent.code}`))}
      onRenderProcessGone={reportProcessExit}
      onContentProcessDidTerminate={reportProcessExit}
    />
  );
}
