import { expect, test } from '../support';
import {
  assignActivity,
  createPlayer,
  MATCH_ACTIVITY,
  openAssignedActivity,
} from '../support/player';

const COUNT_ACTIVITY = { id: 'number-count', title: '모두 몇 개일까요' };
const LISTEN_ACTIVITY = { id: 'auditory-animal', title: '누구 소리일까요' };
const PATTERN_ACTIVITY = { id: 'number-pattern', title: '다음은 뭘까요' };
const RECALL_ACTIVITY = { id: 'visual-recall', title: '방금 본 그림 찾기' };
const LANDSCAPE_PHONE = { width: 844, height: 390 };
const CHILD_SCREEN = { isChildScreen: true };

test.beforeEach(({ api, center }) =>
  api.updateSettings(center.student, { waitSeconds: 30 }),
);

test('prompt levels and the celebration', async ({
  api,
  center,
  device,
  captureScreen,
}) => {
  const player = await openAssignedActivity(device, { api, center });
  await player.answerCorrectly();
  await player.waitForChoices();
  await captureScreen(device, 'player-prompt-0', CHILD_SCREEN);
  for (const promptLevel of [1, 2, 3]) {
    await player.requestHelp();
    await captureScreen(device, `player-prompt-${promptLevel}`, CHILD_SCREEN);
  }
  await player.finishRun(player.answerCorrectly);
  await captureScreen(device, 'celebration', CHILD_SCREEN);
});

test('quiet celebration', async ({ api, center, device, captureScreen }) => {
  await api.updateSettings(center.student, {
    quietCelebration: true,
    choiceCount: 2,
  });
  const player = await openAssignedActivity(device, { api, center });
  await player.waitForChoices();
  await captureScreen(device, 'player-two-choices', CHILD_SCREEN);
  await player.finishRun(player.answerCorrectly);
  await captureScreen(device, 'celebration-quiet', CHILD_SCREEN);
});

test('parent mode and feedback', async ({
  api,
  center,
  device,
  captureScreen,
}) => {
  await api.updateSettings(center.student, {
    parentMode: true,
    choiceCount: 5,
  });
  const player = await openAssignedActivity(device, {
    api,
    center,
    activity: COUNT_ACTIVITY,
    level: 2,
  });
  await player.waitForChoices();
  await captureScreen(device, 'player-parent', CHILD_SCREEN);
  await player.answerWithHelp();
  await device.getButton('기다리기').tap();
  await captureScreen(device, 'player-feedback', CHILD_SCREEN);
});

test('listening with photos', async ({
  api,
  center,
  device,
  captureScreen,
}) => {
  await api.updateSettings(center.student, { imageStyle: 'photo' });
  const player = await openAssignedActivity(device, {
    api,
    center,
    activity: LISTEN_ACTIVITY,
    level: 3,
  });
  await player.waitForChoices();
  await captureScreen(device, 'player-listen', CHILD_SCREEN);
});

test('recall', async ({ api, center, device, captureScreen }) => {
  await api.updateSettings(center.student, { choiceCount: 4 });
  await openAssignedActivity(device, {
    api,
    center,
    activity: RECALL_ACTIVITY,
    level: 5,
  });
  await expect(device.page.getByTestId('sample')).toBeVisible();
  await expect(device.page.getByTestId('sample')).toBeHidden();
  await captureScreen(device, 'player-recall', CHILD_SCREEN);
});

test('no voice', async ({ api, center, openDevice, captureScreen }) => {
  await api.updateSettings(center.student, {
    parentMode: true,
    choiceCount: 5,
  });
  const device = await openDevice({ parameters: { voice: 'missing' } });
  const player = await openAssignedActivity(device, {
    api,
    center,
    activity: PATTERN_ACTIVITY,
    level: 3,
  });
  await player.waitForChoices();
  await captureScreen(device, 'player-no-voice', CHILD_SCREEN);
});

test('unattended', async ({ api, center, device, captureScreen }) => {
  await api.updateSettings(center.student, { waitSeconds: 3 });
  await openAssignedActivity(device, { api, center });
  await expect(device.getButton('이어서 하기')).toBeVisible({
    timeout: 60_000,
  });
  await captureScreen(device, 'player-unattended', CHILD_SCREEN);
});

test('landscape phone', async ({ api, center, device, captureScreen }) => {
  await api.updateSettings(center.student, {
    parentMode: true,
    choiceCount: 5,
  });
  await assignActivity(api, center, { activityId: MATCH_ACTIVITY.id });
  await device.signIn(center.student);
  await device.page.setViewportSize(LANDSCAPE_PHONE);
  await device.selectTarget(new RegExp(MATCH_ACTIVITY.title));
  const player = createPlayer(device);
  await player.waitForChoices();
  await captureScreen(device, 'player-landscape', CHILD_SCREEN);
  await player.finishRun(player.answerCorrectly);
  await captureScreen(device, 'celebration-landscape', CHILD_SCREEN);
});
