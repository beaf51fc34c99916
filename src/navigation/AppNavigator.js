import {
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect } from 'react';
import { ROUTES } from './routeNames';
import { ADULT_SCREENS, CHILD_SCREENS, ENTRY_SCREENS } from './screens';
import SectionsScreen from './SectionsScreen';
import StudentGuard from './StudentGuard';
import { useGateRelock } from './useGateRelock';

const Stack = createNativeStackNavigator();

// On iOS 26 a back swipe would otherwise start anywhere, also on a slider or a hotspot.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };
const DOCUMENT_TITLE = { enabled: false };

// A child's targets never move under a finger, and an edge swipe never leaves
// a child screen or the gate.
const CHILD_SCREEN_OPTIONS = { animation: 'none', gestureEnabled: false };

// On the stack, Today's route holds all the sections and opens on Today.
const STACK_CHILD_SCREENS = {
  ...CHILD_SCREENS,
  [ROUTES.today]: () => SectionsScreen,
};

function renderScreens(loaders) {
  return Object.entries(loaders).map(([name, getComponent]) => (
    <Stack.Screen key={name} name={name} getComponent={getComponent} />
  ));
}

function renderAdultLayout({ route, children }) {
  return (
    <StudentGuard studentId={route.params?.studentId}>{children}</StudentGuard>
  );
}

/** Launches on Today, or on Sign-in when the device has no profile. */
export default function AppNavigator({ isSignedIn }) {
  const navigationRef = useNavigationContainerRef();
  useGateRelock(navigationRef);

  useEffect(() => {
    if (!isSignedIn && navigationRef.isReady()) {
      navigationRef.reset({ routes: [{ name: ROUTES.signIn }] });
    }
  }, [isSignedIn, navigationRef]);

  return (
    <NavigationContainer ref={navigationRef} documentTitle={DOCUMENT_TITLE}>
      <Stack.Navigator
        initialRouteName={isSignedIn ? ROUTES.today : ROUTES.signIn}
        screenOptions={SCREEN_OPTIONS}
      >
        <Stack.Group screenOptions={CHILD_SCREEN_OPTIONS}>
          {renderScreens(STACK_CHILD_SCREENS)}
          {renderScreens(ENTRY_SCREENS)}
        </Stack.Group>
        <Stack.Group screenLayout={renderAdultLayout}>
          {renderScreens(ADULT_SCREENS)}
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
