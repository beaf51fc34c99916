import {
  createNavigatorFactory,
  TabRouter,
  useNavigationBuilder,
} from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** Mounts its screen when it is first focused, and keeps it mounted afterwards. */
function LazyScene({ isFocused, children }) {
  const [isMounted, setMounted] = useState(isFocused);
  if (isFocused && !isMounted) {
    setMounted(true);
  }
  if (!isMounted) {
    return null;
  }
  return (
    <View
      aria-hidden={!isFocused}
      style={isFocused ? styles.scene : styles.hiddenScene}
    >
      {children}
    </View>
  );
}

function SectionNavigator(props) {
  const { state, descriptors, NavigationContent } = useNavigationBuilder(
    TabRouter,
    props,
  );
  return (
    <NavigationContent>
      {state.routes.map((route, index) => (
        <LazyScene key={route.key} isFocused={index === state.index}>
          {descriptors[route.key].render()}
        </LazyScene>
      ))}
    </NavigationContent>
  );
}

/** A tab navigator with no bar and no transition. Each screen draws its own bar. */
export const createSectionNavigator = createNavigatorFactory(SectionNavigator);

const styles = StyleSheet.create({
  scene: { flex: 1 },
  hiddenScene: { display: 'none' },
});
