import { selectAccount, selectStudents, setActiveStudent } from './account';
import { dispatchWrites } from './dispatchWrites';
import { selectPreference, setPreference } from './preferences';
import { saveRecords } from './records';

const ACTIVE_SESSION_KEY = 'activeSession';
const GUIDE_MODE_KEY = 'isGuideMode';
const PREVIOUS_GUIDE_MODE_KEY = 'wasGuideModeBeforeSession';

/** The `sessions` record that is open on this device. Null once its student is no longer on it. */
export function selectActiveSession(state) {
  const session = selectPreference(state, ACTIVE_SESSION_KEY);
  return selectStudents(state).some(({ id }) => id === session?.studentId)
    ? session
    : null;
}

export const selectIsGuideMode = state =>
  selectPreference(state, GUIDE_MODE_KEY) ?? false;

export const setGuideMode = isGuideMode =>
  setPreference(GUIDE_MODE_KEY, isGuideMode);

const saveSession = record => saveRecords([{ type: 'sessions', record }]);

/** Ends the active session, if there is one, and restores the earlier guide mode. */
export const endSession =
  () =>
  async (dispatch, getState, { clock }) => {
    const state = getState();
    const session = selectActiveSession(state);
    if (!session) {
      return { isStored: true };
    }
    const endedAt = new Date(clock.now()).toISOString();
    return dispatchWrites(dispatch, [
      saveSession({ ...session, endedAt }),
      setPreference(ACTIVE_SESSION_KEY, null),
      setGuideMode(selectPreference(state, PREVIOUS_GUIDE_MODE_KEY)),
    ]);
  };

/** Activates `studentId`, or free play for null. Another student's session ends first. */
export const switchStudent = studentId => (dispatch, getState) =>
  dispatchWrites(dispatch, [
    ...(selectActiveSession(getState())?.studentId === studentId
      ? []
      : [endSession()]),
    setActiveStudent(studentId),
  ]);

const openSession =
  studentId =>
  (dispatch, getState, { clock, createId }) => {
    const state = getState();
    const session = {
      id: createId(),
      studentId,
      teacherId: selectAccount(state).profile.id,
      startedAt: new Date(clock.now()).toISOString(),
      endedAt: null,
      notes: '',
    };
    return dispatchWrites(dispatch, [
      saveSession(session),
      setPreference(ACTIVE_SESSION_KEY, session),
      setPreference(PREVIOUS_GUIDE_MODE_KEY, selectIsGuideMode(state)),
      setGuideMode(true),
    ]);
  };

/** Activates `studentId` and opens a session, unless that student's is already open. */
export const startSession = studentId => (dispatch, getState) =>
  dispatchWrites(dispatch, [
    switchStudent(studentId),
    ...(selectActiveSession(getState())?.studentId === studentId
      ? []
      : [openSession(studentId)]),
  ]);

export const saveSessionNotes = (session, notes) => (dispatch, getState) => {
  const record = { ...session, notes };
  const isActive = selectActiveSession(getState())?.id === session.id;
  return dispatchWrites(dispatch, [
    saveSession(record),
    ...(isActive ? [setPreference(ACTIVE_SESSION_KEY, record)] : []),
  ]);
};
