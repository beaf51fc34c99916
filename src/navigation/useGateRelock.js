import { useEffect } from 'react';
import { AppState, Keyboard } from 'react-native';
import { useServices } from '../hooks/useServices';
import { ROUTES } from './routeNames';
import { ADULT_SCREENS } from './screens';

/** Sign-in can lie above an adult screen, so the whole stack counts. */
function isAdultAreaOpen(navigationRef) {
  const routes = navigationRef.getRootState()?.routes ?? [];
  return (
    routes.some(({ name }) => name in ADULT_SCREENS) &&
    routes.at(-1).name !== ROUTES.adultGate
  );
}

/** On backgrounding, covers an adult screen with the gate. What was typed stays underneath. */
export function useGateRelock(navigationRef) {
  const { systemDialogs } = useServices();

  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => {
      if (
        appState === 'background' &&
        isAdultAreaOpen(navigationRef) &&
        !systemDialogs.isOpen()
      ) {
        Keyboard.dismiss();
        navigationRef.navigate(ROUTES.adultGate, { isRelock: true });
      }
    });
    return () => subscription.remove();
  }, [navigationRef, systemDialogs]);
}
