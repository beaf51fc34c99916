import { createSelector, createSlice } from '@reduxjs/toolkit';
import { isEqualJson } from './isEqualJson';
import { selectPreference, setPreference } from './preferences';
import { serviceEvents } from './serviceEvents';

const ACTIVE_STUDENT_KEY = 'activeStudentId';

const initialState = {
  status: 'loading',
  profile: null,
  needsSignIn: false,
  students: [],
};

const slice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    startRetried(state) {
      state.status = 'loading';
    },
    startFailed(state) {
      state.status = 'failed';
    },
  },
  extraReducers: builder =>
    builder
      .addCase(serviceEvents.profileOpened, (_, { payload }) => {
        const { profile, needsSignIn, students } = payload;
        return { status: 'signedIn', profile, needsSignIn, students };
      })
      .addCase(serviceEvents.profileClosed, () => ({
        ...initialState,
        status: 'signedOut',
      }))
      .addCase(serviceEvents.authorizationChanged, (state, { payload }) => {
        state.needsSignIn = payload.needsSignIn;
      })
      .addCase(serviceEvents.studentsChanged, (state, { payload }) => {
        if (!isEqualJson(state.students, payload)) state.students = payload;
      }),
});

const selectProfile = state => state.account.profile;

export const selectAccount = createSelector(
  [
    state => state.account.status,
    selectProfile,
    state => state.account.needsSignIn,
  ],
  (status, profile, needsSignIn) => ({ status, profile, needsSignIn }),
);

/** A teacher's students, or the signed-in student alone. */
export const selectStudents = createSelector(
  [selectProfile, state => state.account.students],
  (profile, students) => (profile?.role === 'student' ? [profile] : students),
);

/** Returns null on a teacher's device with no active child. */
export function selectActiveStudent(state) {
  const profile = selectProfile(state);
  if (profile?.role === 'student') return profile;
  const activeId = selectPreference(state, ACTIVE_STUDENT_KEY);
  return state.account.students.find(({ id }) => id === activeId) ?? null;
}

export const selectActiveStudentId = state =>
  selectActiveStudent(state)?.id ?? null;

export const setActiveStudent = studentId =>
  setPreference(ACTIVE_STUDENT_KEY, studentId);

/** Never rejects. After the status `failed` it can be dispatched again. */
export const startApp =
  () =>
  async (dispatch, getState, { account }) => {
    if (getState().account.status === 'failed') {
      dispatch(slice.actions.startRetried());
    }
    await account.start().catch(() => dispatch(slice.actions.startFailed()));
  };

/** Rejects with an ApiError. */
export const signInWithCode =
  code =>
  (dispatch, getState, { account }) =>
    account.signInWithCode(code.replace(/[\s-]/g, ''));

/** Rejects with an ApiError. */
export const signInWithToken =
  token =>
  (dispatch, getState, { account }) =>
    account.signInWithToken(token);

/** Deletes the profile's data from this device, unsent records included. */
export const signOut =
  () =>
  (dispatch, getState, { account }) =>
    account.signOut();

export default slice.reducer;
