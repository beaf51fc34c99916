import { ROUTES } from '../routeNames';

/** Route name to screen loader. A screen's module loads when it is first opened. */
export default {
  [ROUTES.today]: () => require('../../screens/child/TodayScreen').default,
  [ROUTES.areas]: () => require('../../screens/child/AreasScreen').default,
  [ROUTES.areaActivities]: () =>
    require('../../screens/child/AreaActivitiesScreen').default,
};
