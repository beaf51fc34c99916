import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../hooks/useServices';
import { ROUTES } from './routeNames';
import { ADULT_SCREENS } from './screens';

/** On backgrounding, covers an adult screen with the gate. What was typed stays underneath. */
export function useGateRelock(navigationRef) {
  const { systemDialogs } = useServices();

  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => {
      const routeName = navigationRef.getCurrentRoute()?.name;
      if (
        appState === 'background' &&
        routeName in ADULT_SCREENS &&
        !systemDialogs.isOpen()
      ) {
        navigationRef.navigate(ROUTES.adultGate, { isRelock: true });
      }
    });
    return () => subscription.remove();
  }, [navigationRef, systemDialogs]);
}
