import { useMemo } from 'react';
import { WebView } from 'react-native-webview';

/** Shows a static document, which its viewport tag scales to `width`. */
function PageView({ html, width, height }) {
  const source = useMemo(() => ({ html }), [html]);
  return (
    <WebView
      incognito
      source={source}
      javaScriptEnabled={false}
      scrollEnabled={false}
      textZoom={100}
      // Android otherwise enlarges small text, which the printed page does not.
      minimumFontSize={1}
      containerStyle={{ flex: 0, width, height }}
    />
  );
}

export function createPageViewDevice() {
  return PageView;
}
