// The host component's name, because the Node test project cannot import react-native.
const View = 'View';

/** Read the shown document from `screen.getByTestId('page-view').props.html`. */
export function createFakePageView() {
  return function FakePageView(props) {
    return <View testID="page-view" {...props} />;
  };
}
