// The host component's name, because the Node test project cannot import react-native.
const View = 'View';

/** Drive it with `fireEvent(screen.getByTestId('web-sign-in'), 'token', token)`, 'error' or 'load'. */
export function createFakeWebSignInView() {
  return function FakeWebSignInView(props) {
    return <View testID="web-sign-in" {...props} />;
  };
}
