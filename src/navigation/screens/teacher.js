import { ROUTES } from '../routeNames';

export default {
  [ROUTES.teacherHome]: () =>
    require('../../screens/teacher/TeacherHomeScreen').default,
  [ROUTES.studentPicker]: () =>
    require('../../screens/teacher/StudentPickerScreen').default,
  [ROUTES.student]: () =>
    require('../../screens/teacher/StudentScreen').default,
};
