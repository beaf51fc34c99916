import { renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter, TextInput } from 'react-native';
import { useFocusedInputScroll } from '../../src/hooks/useFocusedInputScroll';

/** Opens the keyboard for a field at `fieldRect`, in a viewport from 100 to 400 dp. */
function showKeyboard(fieldRect, { containsField = true } = {}) {
  const scrollView = {
    scrollTop: 50,
    contains: () => containsField,
    getBoundingClientRect: () => ({ top: 100, bottom: 400 }),
    scrollTo: jest.fn(),
  };
  jest
    .spyOn(TextInput.State, 'currentlyFocusedInput')
    .mockReturnValue({ getBoundingClientRect: () => fieldRect });
  renderHook(() => useFocusedInputScroll({ current: scrollView }));
  DeviceEventEmitter.emit('keyboardDidShow', {});
  return scrollView;
}

it('scrolls a covered field and its hint above the keyboard', () => {
  const { scrollTo } = showKeyboard({ top: 500, bottom: 600 });
  expect(scrollTo).toHaveBeenCalledWith({ y: 282 });
});

it('keeps the top of a tall field in view', () => {
  const { scrollTo } = showKeyboard({ top: 200, bottom: 700 });
  expect(scrollTo).toHaveBeenCalledWith({ y: 150 });
});

it('does not scroll for a visible field', () => {
  const { scrollTo } = showKeyboard({ top: 150, bottom: 200 });
  expect(scrollTo).not.toHaveBeenCalled();
});

it("does not scroll for another screen's field", () => {
  const { scrollTo } = showKeyboard(
    { top: 500, bottom: 600 },
    { containsField: false },
  );
  expect(scrollTo).not.toHaveBeenCalled();
});
