import { useMemo } from 'react';
import { WebView } from 'react-native-webview';

// The library requires this for an HTML source.
const ALL_ORIGINS = ['*'];

/** Shows a static document, which its viewport tag scales to `width`. */
function PageView({ html, width, height }) {
  const source = useMemo(() => ({ html }), [html]);
  return (
    <WebView
      incognito
      source={source}
      originWhitelist={ALL_ORIGINS}
      javaScriptEnabled={false}
      scrollEnabled={false}
      // An iPad's default desktop mode ignores the viewport tag.
      contentMode="mobile"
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
