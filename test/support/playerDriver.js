import { act, screen } from '@testing-library/react-native';
import dayjs from 'dayjs';
import { generateItems, getActivity } from '../../src/content/activities';
import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import { INPUT_BLOCK_MS } from '../../src/domain/trialTransitions';
import { createFakeServer } from '../fakes/server';
import { startFakeClock } from './fakeClock';
import { createAssignmentChange } from './recordFactories';
import { renderApp, selectTarget } from './renderApp';

const TIME_STEP_MS = 100;
const MAX_FEEDBACK_MS = 2000;

/** Advances in steps, since each timer of the player starts in the render after the last one. */
export async function advanceTime(durationMs) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += TIME_STEP_MS) {
    await act(() => jest.advanceTimersByTimeAsync(TIME_STEP_MS));
  }
}

export function getCompletedCount() {
  return screen.getByRole('progressbar', { name: /했어요/ }).props[
    'aria-valuenow'
  ];
}

/** Renders the app, opens today's assignment of `activityId` and switches to fake timers. */
export async function openPlayer({
  activityId = 'visual-same-picture',
  settings,
  deviceOverrides,
} = {}) {
  const activity = getActivity(activityId);
  const server = createFakeServer();
  const student = server.addStudent(settings);
  const date = dayjs().format('YYYY-MM-DD');
  server.addRecord(
    'assignments',
    createAssignmentChange(student.id, { activityId, date }).record,
  );
  const { device, services } = await renderApp({
    server,
    account: student,
    deviceOverrides,
  });
  const listHistory = type =>
    services.records.listHistory({ type, studentId: student.id });

  startFakeClock();
  await selectTarget(new RegExp(activity.title));
  await advanceTime(INPUT_BLOCK_MS + TIME_STEP_MS);
  const [run] = await listHistory('activityRuns');
  const items = activity.isScored
    ? generateItems(activity, { ...DEFAULT_SETTINGS, ...settings, ...run })
    : [];

  function selectAnswer() {
    const { choices, correctIndex } = items[getCompletedCount()];
    return selectTarget(choices[correctIndex].label);
  }

  return {
    device,
    services,
    server,
    student,
    items,
    listHistory,
    selectAnswer,
    async finishRun() {
      while (!screen.queryByTestId('celebration-stamp')) {
        await selectAnswer();
        await advanceTime(MAX_FEEDBACK_MS);
      }
    },
  };
}
