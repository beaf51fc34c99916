import { ROUTES } from '../routeNames';

export default {
  [ROUTES.printPreview]: () =>
    require('../../screens/guardian/PrintPreviewScreen').default,
};
