import { View } from 'react-native';

/** Drive it with `fireEvent(screen.getByTestId('web-sign-in'), 'token', token)`, 'error' or 'load'. */
export function createFakeWebSignInView() {
  return function FakeWebSignInView(props) {
    return <View testID="web-sign-in" {...props} />;
  };
}
