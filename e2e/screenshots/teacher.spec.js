import { expect, test } from '../support';
import { openAdultArea } from '../support/adult';
import { createPlayer, MATCH_ACTIVITY } from '../support/player';
import {
  fillCustomActivity,
  getCheckbox,
  getNotesField,
  getVisibleText,
  openHomeWithStudent,
  openTeacherHome,
  selectActivities,
  startSession,
} from '../support/teacher';

const waitForHighlights = device =>
  expect(getVisibleText(device, '기록을 불러오는 중')).toHaveCount(0);

test.describe('a class with history', () => {
  test.use({
    centerOptions: { studentCount: 6, hasPlan: true, historyWeekCount: 2 },
  });

  test('home and students', async ({ device, center, captureScreen }) => {
    await openHomeWithStudent(device, center);
    await waitForHighlights(device);
    await captureScreen(device, 'teacher-home');
    await device.getButton('학생 바꾸기').tap();
    await captureScreen(device, 'student-picker');
    await device.getButton('뒤로').tap();
    await device.getButton(/^파란 고래,/).tap();
    await waitForHighlights(device);
    await captureScreen(device, 'student');
    await device.getButton('지난 수업').tap();
    await expect(device.getButton(/분$/).first()).toBeVisible();
    await captureScreen(device, 'session-list');
  });

  test('assignments', async ({ device, center, captureScreen }) => {
    await openHomeWithStudent(device, center);
    await device.getButton('과제 내기').tap();
    await device
      .getButton(/시작 전$/)
      .first()
      .tap();
    await captureScreen(device, 'assign');
    await device.getButton('다음 주 보기').tap();
    await captureScreen(device, 'assign-empty-day');
    await device.getButton('지난주 복사').tap();
    await captureScreen(device, 'assign-copy-week');
    await device.getButton('취소').tap();
    await device.getButton('과제 추가').tap();
    await captureScreen(device, 'assign-form');
    await getCheckbox(device, '평일 모두').tap();
    await selectActivities(device, [{ ...MATCH_ACTIVITY, isHomework: true }]);
    await captureScreen(device, 'assign-form-filled');
  });
});

test.describe('a new class', () => {
  test.use({ centerOptions: { studentCount: 3 } });

  test('session', async ({ device, center, api, captureScreen }) => {
    await api.assignActivities(center.teacher, center.student, [
      { activityId: MATCH_ACTIVITY.id },
    ]);
    await openTeacherHome(device, center.teacher);
    await startSession(device, center.student);
    await expect(getVisibleText(device, /여기에 모여요/)).toBeVisible();
    await captureScreen(device, 'session-started');
    await device.getButton('지난 수업 보기').tap();
    await expect(
      getVisibleText(device, '아직 수업 기록이 없어요'),
    ).toBeVisible();
    await captureScreen(device, 'session-list-empty');
    await device.getButton('뒤로').tap();
    await device.getButton('아이 화면으로').tap();
    await device.selectTarget(new RegExp(MATCH_ACTIVITY.title));
    const player = createPlayer(device);
    await player.waitForChoices();
    await captureScreen(device, 'player-guide', { isChildScreen: true });
    await player.finishRun(player.answerCorrectly);
    await openAdultArea(device);
    await captureScreen(device, 'teacher-home-in-session');
    await device.getButton('학생 바꾸기').tap();
    await captureScreen(device, 'student-picker-in-session');
    await device.getButton('뒤로').tap();
    await device.getButton('수업 이어 하기').tap();
    await getNotesField(device).fill('기다려 주니 끝까지 스스로 골랐다.');
    await expect(getVisibleText(device, '스스로 5')).toBeVisible();
    await captureScreen(device, 'session');
    await device.getButton('수업 끝내기').tap();
    await captureScreen(device, 'session-end');
    await device.getButton('끝내기').tap();
    await expect(getVisibleText(device, '수업을 저장했어요')).toBeVisible();
    await expect(getVisibleText(device, '수업을 저장했어요')).toBeHidden();
    await captureScreen(device, 'session-summary');
  });

  test('custom activity', async ({ device, center, captureScreen }) => {
    await openHomeWithStudent(device, center);
    await device.getButton('직접 만든 활동').tap();
    await captureScreen(device, 'custom-activities-empty');
    await device.getButton('활동 만들기').tap();
    await device.getButton('저장').tap();
    await expect(getVisibleText(device, '빠진 항목')).toBeVisible();
    await expect(getVisibleText(device, '빠진 항목')).toBeHidden();
    await captureScreen(device, 'custom-activity-errors');
    await fillCustomActivity(device, {
      title: '간식 낱말',
      words: ['사과', '바나나', '우유'],
    });
    await getCheckbox(device, '파란 고래').tap();
    await device.getButton('저장').tap();
    await expect(getVisibleText(device, '활동을 저장했어요')).toBeVisible();
    await expect(getVisibleText(device, '활동을 저장했어요')).toBeHidden();
    await captureScreen(device, 'custom-activities');
    await device.getButton('간식 낱말').tap();
    await captureScreen(device, 'custom-activity-editor');
  });
});

test('no students', async ({ device, createCenter, captureScreen }) => {
  const center = await createCenter({ studentCount: 0 });
  await openTeacherHome(device, center.teacher);
  await expect(device.getButton('학생 연결하기')).toBeVisible();
  // High contrast is a student's setting, so it cannot apply here.
  await captureScreen(device, 'teacher-home-no-students', {
    isHighContrast: false,
  });
});
