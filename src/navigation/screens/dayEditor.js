import { ROUTES } from '../routeNames';

export default {
  [ROUTES.dayEditor]: () =>
    require('../../screens/guardian/DayEditorScreen').default,
  [ROUTES.dayTaskEditor]: () =>
    require('../../screens/guardian/DayTaskEditorScreen').default,
  [ROUTES.dayItemEditor]: () =>
    require('../../screens/guardian/DayItemEditorScreen').default,
  [ROUTES.dayPrint]: () =>
    require('../../screens/guardian/DayPrintScreen').default,
};
