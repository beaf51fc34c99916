import { useEffect } from 'react';
import { Keyboard, TextInput } from 'react-native';

/** The space kept below a field for its hint or error, in dp. */
const BOTTOM_MARGIN = 32;

function scrollToFocusedInput(scrollView) {
  const input = TextInput.State.currentlyFocusedInput();
  if (!input || !scrollView?.contains(input)) {
    return;
  }
  const viewport = scrollView.getBoundingClientRect();
  const field = input.getBoundingClientRect();
  const distance = Math.min(
    field.bottom + BOTTOM_MARGIN - viewport.bottom,
    field.top - viewport.top,
  );
  if (distance > 0) {
    scrollView.scrollTo({ y: scrollView.scrollTop + distance });
  }
}

/** Scrolls the focused field above the keyboard, which iOS does not do for a multiline field. */
export function useFocusedInputScroll(scrollViewRef) {
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollToFocusedInput(scrollViewRef.current),
    );
    return () => subscription.remove();
  }, [scrollViewRef]);
}
