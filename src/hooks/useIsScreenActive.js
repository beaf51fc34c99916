import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** Tells whether the screen is focused and the app is in the foreground. */
export function useIsScreenActive() {
  const isFocused = useIsFocused();
  const [isInForeground, setIsInForeground] = useState(
    AppState.currentState !== 'background',
  );
  useEffect(() => {
    const subscription = AppState.addEventListener('change', status =>
      setIsInForeground(status === 'active'),
    );
    return () => subscription.remove();
  }, []);
  return isFocused && isInForeground;
}
