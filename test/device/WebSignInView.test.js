import { render, screen } from '@testing-library/react-native';
import { createWebSignInViewDevice } from '../../src/device/WebSignInView';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const WebSignInView = createWebSignInViewDevice();
const REDIRECT = { url: 'learnapp://auth?token=abc.def' };

function renderWebView() {
  const callbacks = { onToken: jest.fn(), onError: jest.fn() };
  render(
    <WebSignInView
      serverUrl="https://api.example"
      redirectUrl="learnapp://auth"
      {...callbacks}
    />,
  );
  return { ...callbacks, webView: screen.root.props };
}

it('opens the sign-in page in a private session that hands nothing to the OS', () => {
  expect(renderWebView().webView).toMatchObject({
    incognito: true,
    originWhitelist: ['*'],
    source: {
      uri: 'https://api.example/center/sign-in?redirect_uri=learnapp%3A%2F%2Fauth',
    },
  });
});

it.each([
  ['https://api.example/center/reset', true],
  ['https://api.example.other.example/', false],
  ['https://api.example:8443/', false],
  ['http://api.example/center', false],
  ['learnapp://other?token=abc', false],
])('answers a navigation to %s with %s', (url, expected) => {
  const { webView, onToken } = renderWebView();
  expect(webView.onShouldStartLoadWithRequest({ url })).toBe(expected);
  expect(onToken).not.toHaveBeenCalled();
});

it('takes the token from the redirect without loading it', () => {
  const { webView, onToken } = renderWebView();
  expect(webView.onShouldStartLoadWithRequest(REDIRECT)).toBe(false);
  expect(onToken).toHaveBeenCalledWith('abc.def');
});

it('completes once when Android also reports the redirect as an error', () => {
  const { webView, onToken, onError } = renderWebView();
  webView.onError({ nativeEvent: REDIRECT });
  webView.onShouldStartLoadWithRequest(REDIRECT);
  expect(onToken.mock.calls).toEqual([['abc.def']]);
  expect(onError).not.toHaveBeenCalled();
});

it('reports a page that fails to load', () => {
  const { webView, onError } = renderWebView();
  webView.onError({ nativeEvent: { url: 'https://api.example/center' } });
  expect(onError).toHaveBeenCalledTimes(1);
});

it.each([
  [401, 0],
  [502, 1],
])('reports HTTP status %d as an error %d times', (statusCode, callCount) => {
  const { webView, onError } = renderWebView();
  webView.onHttpError({ nativeEvent: { statusCode } });
  expect(onError).toHaveBeenCalledTimes(callCount);
});
