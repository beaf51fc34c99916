import { ROUTES } from '../routeNames';

export default {
  [ROUTES.signIn]: () => require('../../screens/auth/SignInScreen').default,
};
