import { createTimer } from '../domain/timer';
import { selectActiveStudentId } from './account';
import { freePlayTimerChanged } from './freePlay';
import { selectPreference, setPreference } from './preferences';

const getPreferenceKey = studentId => `timer:${studentId}`;

/** The active child's timer on this device, or null. */
export function selectTimer(state) {
  const studentId = selectActiveStudentId(state);
  return studentId
    ? (selectPreference(state, getPreferenceKey(studentId)) ?? null)
    : state.freePlay.timer;
}

const setTimer = timer => (dispatch, getState) => {
  const studentId = selectActiveStudentId(getState());
  return dispatch(
    studentId
      ? setPreference(getPreferenceKey(studentId), timer)
      : freePlayTimerChanged(timer),
  );
};

/** `options` are those of `createTimer`. */
export const startTimer = options => setTimer(createTimer(options, Date.now()));

/**
 * Applies `transition(timer, nowMs)`, and returns the new timer if it changed. Timers use
 * the device's own time, because a correction by the server would move their deadline.
 */
export const updateTimer = transition => (dispatch, getState) => {
  const timer = selectTimer(getState());
  const updatedTimer = timer && transition(timer, Date.now());
  if (updatedTimer === timer) {
    return undefined;
  }
  dispatch(setTimer(updatedTimer));
  return updatedTimer;
};
