import { ROUTES } from '../routeNames';

export default {
  [ROUTES.scenes]: () => require('../../screens/child/ScenesScreen').default,
  [ROUTES.scene]: () => require('../../screens/child/SceneScreen').default,
};
