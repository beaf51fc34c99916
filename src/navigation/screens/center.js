import { ROUTES } from '../routeNames';

export default {
  [ROUTES.centerPages]: () =>
    require('../../screens/teacher/CenterPagesScreen').default,
};
