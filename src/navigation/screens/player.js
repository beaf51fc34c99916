import { ROUTES } from '../routeNames';

export default {
  [ROUTES.player]: () => require('../../screens/child/PlayerScreen').default,
  [ROUTES.celebration]: () =>
    require('../../screens/child/CelebrationScreen').default,
};
