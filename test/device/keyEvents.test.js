import { act, render } from '@testing-library/react-native';
import { DeviceEventEmitter, TextInput } from 'react-native';
import { createKeyEventsDevice } from '../../src/device/keyEvents';

const mockNativeView = { startCount: 0, isListening: false };

jest.mock('expo-key-event', () => {
  const { useEffect } = require('react');
  return {
    useKeyEventListener(listener, options) {
      useEffect(() => {
        mockNativeView.startCount += 1;
        mockNativeView.isListening = true;
        mockNativeView.emit = ({ repeat, ...event }) => {
          if (event.eventType === 'release' && !options.listenToRelease) return;
          listener(options.captureModifiers ? { ...event, repeat } : event);
        };
        return () => {
          mockNativeView.isListening = false;
        };
      }, [listener, options]);
    },
  };
});

function subscribeToKeys({ focusedInput = null } = {}) {
  mockNativeView.startCount = 0;
  TextInput.State = { currentlyFocusedInput: () => focusedInput };
  const { KeyListener, subscribe } = createKeyEventsDevice();
  const events = [];
  let unsubscribe;
  render(<KeyListener />);
  act(() => {
    unsubscribe = subscribe(event => events.push(event));
  });
  return { events, unsubscribe };
}

const hideKeyboard = () =>
  act(() => DeviceEventEmitter.emit('keyboardDidHide'));

it('reports a held switch as one press and one release', () => {
  const { events } = subscribeToKeys();
  mockNativeView.emit({ key: 'Space', eventType: 'press', repeat: false });
  mockNativeView.emit({ key: 'Space', eventType: 'press', repeat: true });
  mockNativeView.emit({ key: 'Space', eventType: 'release', repeat: false });
  expect(events).toEqual([
    { type: 'down', key: 'Space' },
    { type: 'up', key: 'Space' },
  ]);
});

it('ignores keys other than Space and Enter', () => {
  const { events } = subscribeToKeys();
  mockNativeView.emit({ key: 'KeyA', eventType: 'press' });
  mockNativeView.emit({ key: 'Enter', eventType: 'press' });
  expect(events).toEqual([{ type: 'down', key: 'Enter' }]);
});

it('gives up the key focus when the last subscriber leaves', () => {
  const { unsubscribe } = subscribeToKeys();
  act(unsubscribe);
  expect(mockNativeView.isListening).toBe(false);
});

it('takes the key focus back after text entry', () => {
  subscribeToKeys();
  hideKeyboard();
  expect(mockNativeView).toMatchObject({ startCount: 2, isListening: true });
});

it('leaves the key focus with a field that is being edited', () => {
  subscribeToKeys({ focusedInput: {} });
  hideKeyboard();
  expect(mockNativeView.startCount).toBe(1);
});
