import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { getTabName, ROUTES } from '../navigation/routeNames';
import { useServices } from './useServices';

/** Like `openSection`, without speech. */
export function showSection(navigation, routeName) {
  const screen = getTabName(routeName);
  if (navigation.getState().type === 'tab') {
    navigation.navigate(screen);
  } else {
    navigation.popTo(ROUTES.today, { screen });
  }
}

/** Navigation for a child who cannot read: each destination speaks its name. */
export function useChildNavigation() {
  const navigation = useNavigation();
  const { speech, sound } = useServices();

  return useMemo(() => {
    /** Also ends the speech or voice clip of the screen that is left. */
    function announceName(spokenName) {
      speech.speak(spokenName);
      sound.stop();
    }
    return {
      /** Opens a screen above the current one. */
      openScreen(routeName, spokenName, params) {
        announceName(spokenName);
        navigation.navigate(routeName, params);
      },
      /** Closes every screen above the sections, and shows the tab of `routeName`. */
      openSection(routeName, spokenName) {
        announceName(spokenName);
        showSection(navigation, routeName);
      },
      closeScreen(spokenName) {
        announceName(spokenName);
        navigation.goBack();
      },
    };
  }, [navigation, speech, sound]);
}
