import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { ROUTES } from '../navigation/routeNames';
import { useServices } from './useServices';

/** Navigation for a child who cannot read: each destination speaks its name. */
export function useChildNavigation() {
  const navigation = useNavigation();
  const { speech } = useServices();

  return useMemo(
    () => ({
      /** Opens a screen above the current one. */
      openScreen(routeName, spokenName, params) {
        speech.speak(spokenName);
        navigation.navigate(routeName, params);
      },
      /** Replaces every screen above Today, which stays at the stack's base. */
      openSection(routeName, spokenName) {
        speech.speak(spokenName);
        const { routes } = navigation.getState();
        const getRoute = name =>
          routes.find(route => route.name === name && !route.params) ?? {
            name,
          };
        const names = [...new Set([ROUTES.today, routeName])];
        navigation.reset({
          index: names.length - 1,
          routes: names.map(getRoute),
        });
      },
    }),
    [navigation, speech],
  );
}
