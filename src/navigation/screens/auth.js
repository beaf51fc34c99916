import { ROUTES } from '../routeNames';

export default {
  [ROUTES.adultGate]: () =>
    require('../../screens/auth/AdultGateScreen').default,
  [ROUTES.signIn]: () => require('../../screens/auth/SignInScreen').default,
};
