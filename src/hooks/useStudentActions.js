import { useNavigation } from '@react-navigation/native';
import { useDispatch, useStore } from 'react-redux';
import { ROUTES } from '../navigation/routeNames';
import {
  selectActiveSession,
  startSession,
  switchStudent,
} from '../state/sessions';

/** The two ways in which a teacher changes the active child. Both rebuild the stack. */
export function useStudentActions() {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const store = useStore();
  return {
    /** Opens the Today of `studentId`, or free play for null, and closes the adult area. */
    openToday(studentId) {
      dispatch(switchStudent(studentId));
      navigation.reset({ routes: [{ name: ROUTES.today }] });
    },
    /** Starts or continues the session of `studentId`. */
    openSession(studentId) {
      dispatch(startSession(studentId));
      const sessionId = selectActiveSession(store.getState()).id;
      const { routes } = navigation.getState();
      navigation.reset({
        index: 2,
        routes: [
          { name: ROUTES.today },
          routes.find(({ name }) => name === ROUTES.teacherHome),
          { name: ROUTES.session, params: { studentId, sessionId } },
        ],
      });
    },
  };
}
