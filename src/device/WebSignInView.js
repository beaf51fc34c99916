import { useRef } from 'react';
import { WebView } from 'react-native-webview';
import { getWebSignInUrl, parseSignInToken } from '../config/webSignIn';

// The library hands an address outside this list to the OS, token included.
const ALL_ORIGINS = ['*'];
const MIN_SERVER_ERROR_STATUS = 500;

/** Shows the center's sign-in pages, and calls `onToken` once with the final redirect's token. */
function WebSignInView({
  serverUrl,
  redirectUrl,
  onToken,
  onError,
  onLoad,
  style,
}) {
  const isCompleteRef = useRef(false);

  /** Returns whether the sign-in is complete. */
  function completeOnRedirect(url) {
    const token = parseSignInToken(url ?? '', redirectUrl);
    if (token && !isCompleteRef.current) {
      isCompleteRef.current = true;
      onToken(token);
    }
    return isCompleteRef.current;
  }

  function shouldStartLoad({ url }) {
    if (completeOnRedirect(url)) return false;
    return url.startsWith(`${new URL(serverUrl).origin}/`);
  }

  // Android waits only 250 ms for shouldStartLoad, then tries the redirect and reports an error.
  function handleError({ nativeEvent }) {
    if (!completeOnRedirect(nativeEvent.url)) onError();
  }

  // A 4xx page, such as the one for a wrong password, explains itself.
  function handleHttpError({ nativeEvent }) {
    if (nativeEvent.statusCode >= MIN_SERVER_ERROR_STATUS) onError();
  }

  return (
    <WebView
      incognito
      source={{ uri: getWebSignInUrl({ serverUrl, redirectUrl }) }}
      originWhitelist={ALL_ORIGINS}
      setSupportMultipleWindows={false}
      onShouldStartLoadWithRequest={shouldStartLoad}
      onError={handleError}
      onHttpError={handleHttpError}
      onLoad={() => onLoad?.()}
      renderError={() => null}
      containerStyle={style}
    />
  );
}

export function createWebSignInViewDevice() {
  return WebSignInView;
}
