import { ROUTES } from '../routeNames';

export default {
  [ROUTES.teacherHome]: () =>
    require('../../screens/teacher/TeacherHomeScreen').default,
  [ROUTES.studentPicker]: () =>
    require('../../screens/teacher/StudentPickerScreen').default,
  [ROUTES.student]: () =>
    require('../../screens/teacher/StudentScreen').default,
  [ROUTES.assign]: () => require('../../screens/teacher/AssignScreen').default,
  [ROUTES.addAssignments]: () =>
    require('../../screens/teacher/AddAssignmentsScreen').default,
  [ROUTES.customActivityList]: () =>
    require('../../screens/teacher/CustomActivityListScreen').default,
  [ROUTES.customActivityEditor]: () =>
    require('../../screens/teacher/CustomActivityEditorScreen').default,
  [ROUTES.session]: () =>
    require('../../screens/teacher/SessionScreen').default,
  [ROUTES.sessionList]: () =>
    require('../../screens/teacher/SessionListScreen').default,
};
