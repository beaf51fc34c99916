import { ROUTES } from '../routeNames';

export default {
  [ROUTES.printPreview]: () =>
    require('../../screens/guardian/PrintPreviewScreen').default,
  [ROUTES.boardPrint]: () =>
    require('../../screens/guardian/BoardPrintScreen').default,
  [ROUTES.worksheets]: () =>
    require('../../screens/teacher/WorksheetsScreen').default,
  [ROUTES.guides]: () => require('../../screens/teacher/GuidesScreen').default,
  [ROUTES.guide]: () => require('../../screens/teacher/GuideScreen').default,
};
