import { ROUTES } from '../routeNames';

export default {
  [ROUTES.schedule]: () =>
    require('../../screens/child/ScheduleScreen').default,
  [ROUTES.nowNext]: () => require('../../screens/child/NowNextScreen').default,
  [ROUTES.timer]: () => require('../../screens/child/TimerScreen').default,
  [ROUTES.tasks]: () => require('../../screens/child/TasksScreen').default,
  [ROUTES.taskSteps]: () =>
    require('../../screens/child/TaskStepsScreen').default,
  [ROUTES.breaks]: () => require('../../screens/child/BreaksScreen').default,
  [ROUTES.sensoryBreak]: () =>
    require('../../screens/child/SensoryBreakScreen').default,
};
