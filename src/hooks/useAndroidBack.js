import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler } from 'react-native';

/** Replaces Android Back on the focused screen with the stable `onBack`, or with nothing. */
export function useAndroidBack(onBack) {
  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          onBack?.();
          return true;
        },
      );
      return () => subscription.remove();
    }, [onBack]),
  );
}
