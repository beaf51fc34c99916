import { useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';
import { getWebSignInUrl, parseSignInToken } from '../../src/config/webSignIn';

const FRAME_STYLE = { border: 0, flex: 1, width: '100%' };

/** An iframe. Its final redirect loads signed-in.html, which posts its own address here. */
function WebSignInStandIn({
  serverUrl,
  redirectUrl,
  onToken,
  onError,
  onLoad,
  style,
}) {
  const handleMessage = useEffectEvent(event => {
    if (event.origin !== location.origin || !event.data?.signedInUrl) return;
    const token = parseSignInToken(event.data.signedInUrl, redirectUrl);
    if (token) onToken(token);
  });
  const handleError = useEffectEvent(() => onError());

  useEffect(() => {
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, []);

  // An iframe reports no load error, so the server is probed separately.
  useEffect(() => {
    fetch(`${serverUrl}/health`).catch(() => handleError());
  }, [serverUrl]);

  return (
    <View style={[{ flex: 1 }, style]}>
      <iframe
        title="센터 계정 로그인"
        src={getWebSignInUrl({ serverUrl, redirectUrl })}
        style={FRAME_STYLE}
        onLoad={() => onLoad?.()}
      />
    </View>
  );
}

export function createWebSignInViewStandIn() {
  return WebSignInStandIn;
}
