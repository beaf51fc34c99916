import dayjs from 'dayjs';
import {
  completeAssignment,
  findOpenAssignment,
  startAssignment,
} from '../domain/assignments';
import { evaluateLevel } from '../domain/difficulty';
import { getSupportMode, isResumable, toRandomSeed } from '../domain/runs';
import { selectAccount, selectActiveStudentId } from './account';
import { selectPreference } from './preferences';
import {
  deleteRecords,
  saveRecords,
  selectRecord,
  selectRecords,
} from './records';
import { selectSettings } from './settings';

/** Exceeds the evaluation window, which skips trials with missing audio. */
const TRIAL_QUERY_LIMIT = 40;
const RUN_QUERY_LIMIT = 10;

const getTimestamp = clock => new Date(clock.now()).toISOString();

export function selectProgress(state, studentId, activity) {
  return (
    selectRecord(state, 'activityProgress', activity.id, studentId) ?? {
      id: activity.id,
      studentId,
      activityId: activity.id,
      level: activity.level,
      levelChangedAt: null,
      isPinned: false,
    }
  );
}

function selectSessionId(state, studentId) {
  const session = selectPreference(state, 'activeSession');
  return session && session.studentId === studentId ? session.id : null;
}

function selectOpenAssignmentId(state, studentId, activityId) {
  const assignments = selectRecords(state, 'assignments', studentId);
  const today = dayjs().format('YYYY-MM-DD');
  return findOpenAssignment(assignments, activityId, today)?.id ?? null;
}

function createRun(fields, { clock, createId }) {
  return {
    ...fields,
    id: createId(),
    randomSeed: toRandomSeed(Math.random()),
    startedAt: getTimestamp(clock),
    endedAt: null,
    completedItemCount: 0,
    speechObservations: [],
  };
}

/** Evaluates the level of a scored activity, stores a change, and resolves to the level. */
function updateLevel(progress) {
  return async (dispatch, getState, { records, sync, clock }) => {
    const { studentId, activityId } = progress;
    const trials = await records.listHistory({
      type: 'trials',
      studentId,
      activityId,
      from: progress.levelChangedAt,
      limit: TRIAL_QUERY_LIMIT,
    });
    const hasPulledHistory = sync.hasPulledHistory(studentId);
    const level = evaluateLevel({ progress, trials, hasPulledHistory });
    if (level !== progress.level) {
      const record = {
        ...progress,
        level,
        levelChangedAt: getTimestamp(clock),
      };
      dispatch(saveRecords([{ type: 'activityProgress', record }]));
    }
    return level;
  };
}

function resumeOrStartRun(activity, fields) {
  return async (dispatch, getState, services) => {
    const { studentId, activityId, assignmentId } = fields;
    const progress = selectProgress(getState(), studentId, activity);
    const recentRuns = await services.records.listHistory({
      type: 'activityRuns',
      studentId,
      activityId,
      limit: RUN_QUERY_LIMIT,
    });
    const lastRun = recentRuns.find(run => run.assignmentId === assignmentId);
    const request = { assignmentId, level: progress.level, now: Date.now() };
    if (lastRun && isResumable(lastRun, request)) {
      return { ...lastRun, sessionId: fields.sessionId ?? lastRun.sessionId };
    }
    const level = activity.isScored
      ? await dispatch(updateLevel(progress))
      : progress.level;
    const run = createRun({ ...fields, level }, services);
    dispatch(saveRecords([{ type: 'activityRuns', record: run }]));
    return run;
  };
}

/**
 * Resumes the active student's unfinished run of `activity` or starts one. Resolves to the run's
 * context, `{run, settings, supportMode, sessionId}`, which no later sync or switch changes.
 * With no active student, `run.studentId` is null and nothing is stored.
 */
export function openRun({ activity, assignmentId }) {
  return async (dispatch, getState, services) => {
    const state = getState();
    const studentId = selectActiveStudentId(state);
    const settings = selectSettings(state);
    const sessionId = selectSessionId(state, studentId);
    const supportMode = getSupportMode({
      role: selectAccount(state).profile.role,
      isGuideMode: selectPreference(state, 'isGuideMode'),
      parentMode: settings.parentMode,
    });
    const fields = {
      studentId,
      activityId: activity.id,
      assignmentId:
        assignmentId ?? selectOpenAssignmentId(state, studentId, activity.id),
      sessionId,
    };
    const run =
      studentId === null
        ? createRun({ ...fields, level: activity.level }, services)
        : await dispatch(resumeOrStartRun(activity, fields));
    return { run, settings, supportMode, sessionId };
  };
}

/** Stores `run`, `trial` and the assignment's `updateStatus` result in one transaction. */
function saveRun(run, { trial, updateStatus }) {
  return (dispatch, getState) => {
    const entries = [{ type: 'activityRuns', record: run }];
    if (trial) {
      entries.push({ type: 'trials', record: trial });
    }
    // The assignment is read now, since a teacher may have edited or deleted it during the run.
    const assignment = selectRecord(
      getState(),
      'assignments',
      run.assignmentId,
      run.studentId,
    );
    const updatedAssignment = assignment && updateStatus(assignment);
    if (updatedAssignment !== assignment) {
      entries.push({ type: 'assignments', record: updatedAssignment });
    }
    return dispatch(saveRecords(entries));
  };
}

/** Stores the progress of `run` with an optional `trial`, and starts its assignment. */
export function advanceRun(run, trial) {
  return saveRun(run, { trial, updateStatus: startAssignment });
}

/** Deletes the trial `trialId`. `run` already has the lowered `completedItemCount`. */
export function voidTrial(run, trialId) {
  const trial = { type: 'trials', studentId: run.studentId, id: trialId };
  return dispatch =>
    Promise.all([dispatch(deleteRecords([trial])), dispatch(advanceRun(run))]);
}

/** Ends `run` and stamps its assignment. */
export function finishRun(run) {
  return (dispatch, getState, { clock }) => {
    const endedAt = getTimestamp(clock);
    return dispatch(
      saveRun(
        { ...run, endedAt },
        { updateStatus: assignment => completeAssignment(assignment, endedAt) },
      ),
    );
  };
}
