import { ROUTES } from '../routeNames';

export default {
  [ROUTES.adultGate]: () =>
    require('../../screens/auth/AdultGateScreen').default,
  [ROUTES.centerSignIn]: () =>
    require('../../screens/auth/CenterSignInScreen').default,
  [ROUTES.signIn]: () => require('../../screens/auth/SignInScreen').default,
};
