import { ROUTES } from '../routeNames';

export default {
  [ROUTES.analysis]: () =>
    require('../../screens/teacher/AnalysisScreen').default,
  [ROUTES.activityAnalysis]: () =>
    require('../../screens/teacher/ActivityAnalysisScreen').default,
  [ROUTES.reportPrint]: () =>
    require('../../screens/teacher/ReportPrintScreen').default,
  [ROUTES.guardianReport]: () =>
    require('../../screens/guardian/GuardianReportScreen').default,
};
