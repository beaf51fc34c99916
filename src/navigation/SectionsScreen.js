import { createSectionNavigator } from './createSectionNavigator';
import { getTabName, ROUTES } from './routeNames';
import { CHILD_SCREENS } from './screens';

const Tab = createSectionNavigator();

/** The screens that the navigation bar and the section tabs open. Back returns to the first. */
const TAB_ROUTE_NAMES = [
  ROUTES.today,
  ROUTES.areas,
  ROUTES.quickTalk,
  ROUTES.sentenceBuilder,
  ROUTES.scenes,
  ROUTES.safetyCards,
  ROUTES.schedule,
  ROUTES.timer,
  ROUTES.tasks,
  ROUTES.breaks,
];

/** The base of the stack. A visited tab stays mounted, so returning to it renders no tile. */
export default function SectionsScreen() {
  return (
    <Tab.Navigator backBehavior="firstRoute">
      {TAB_ROUTE_NAMES.map(routeName => (
        <Tab.Screen
          key={routeName}
          name={getTabName(routeName)}
          getComponent={CHILD_SCREENS[routeName]}
        />
      ))}
    </Tab.Navigator>
  );
}
