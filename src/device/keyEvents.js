import { useKeyEventListener } from 'expo-key-event';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState, Keyboard, TextInput } from 'react-native';
import { createObservableState } from '../services/observableState';

const SWITCH_KEYS = ['Space', 'Enter'];
const EVENT_TYPES = { press: 'down', release: 'up' };
const LISTENER_OPTIONS = {
  // Without this option the library leaves out the `repeat` flag.
  captureModifiers: true,
  listenToRelease: true,
  preventReload: true,
};

function NativeKeyListener({ onEvent }) {
  useKeyEventListener(onEvent, LISTENER_OPTIONS);
  return null;
}

/**
 * The library offers only a hook, so the entry renders `KeyListener` once. Its
 * native view gets keys only while it has focus, and a remount takes focus back.
 */
export function createKeyEventsDevice() {
  const listeners = new Set();
  const mount = createObservableState({ mountCount: 0, isListening: false });

  function emitEvent({ key, eventType, repeat }) {
    if (repeat || !SWITCH_KEYS.includes(key)) return;
    const event = { type: EVENT_TYPES[eventType], key };
    [...listeners].forEach(listener => listener(event));
  }

  function restartListener() {
    mount.updateState({
      mountCount: mount.getState().mountCount + 1,
      isListening: listeners.size > 0,
    });
  }

  function restartUnlessTyping() {
    if (!TextInput.State.currentlyFocusedInput()) restartListener();
  }

  function KeyListener() {
    const { mountCount, isListening } = useSyncExternalStore(
      mount.subscribe,
      mount.getState,
    );
    useEffect(() => {
      const subscriptions = [
        Keyboard.addListener('keyboardDidHide', restartUnlessTyping),
        AppState.addEventListener('change', restartUnlessTyping),
      ];
      return () => subscriptions.forEach(subscription => subscription.remove());
    }, []);
    return isListening ? (
      <NativeKeyListener key={mountCount} onEvent={emitEvent} />
    ) : null;
  }

  return {
    KeyListener,
    subscribe(listener) {
      listeners.add(listener);
      restartListener();
      return () => {
        listeners.delete(listener);
        restartListener();
      };
    },
  };
}
