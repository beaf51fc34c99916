import { randomUUID } from 'node:crypto';
import dayjs from 'dayjs';
import { expect, test } from '../support';
import {
  openGuardianReport,
  selectPeriod,
  typeComment,
  waitForReport,
} from '../support/reports';
import { openHomeWithStudent } from '../support/teacher';

async function openAnalysis(device, center) {
  await openHomeWithStudent(device, center);
  await device.getButton('학습 분석').tap();
  await waitForReport(device);
}

function createSpeechRun(student, dayOffset, observations) {
  const startedAt = dayjs().subtract(dayOffset, 'day').toISOString();
  return {
    id: randomUUID(),
    studentId: student.id,
    activityId: 'speech-vowel',
    level: 1,
    randomSeed: 1,
    startedAt,
    endedAt: observations.length === 5 ? startedAt : null,
    completedItemCount: observations.length,
    speechObservations: observations.map((observation, itemIndex) => ({
      itemIndex,
      observation,
    })),
  };
}

test.describe('with history', () => {
  test.use({ centerOptions: { studentCount: 3, historyWeekCount: 8 } });

  test('analysis', async ({ device, center, captureScreen }) => {
    test.slow();
    await openAnalysis(device, center);
    await captureScreen(device, 'analysis');
    await device.getButton('시지각').tap();
    await captureScreen(device, 'analysis-area');
    await device.getButton(/^그림자 짝 찾기/).tap();
    await expect(device.page.getByRole('switch')).toBeVisible();
    await captureScreen(device, 'analysis-activity');
    await device.getButton('뒤로').tap();
    await device.getButton(/^기간 바꾸기/).tap();
    await captureScreen(device, 'analysis-period');
    await device.getButton('닫기').tap();
    await device.getButton('전체').tap();
    await selectPeriod(device, '14일');
    await device.getButton(center.students[2].profile.displayLabel).tap();
    await waitForReport(device);
    await captureScreen(device, 'analysis-side-bias');
    await selectPeriod(device, '12주');
    await device.setOffline(true);
    await device.getButton(center.students[1].profile.displayLabel).tap();
    await waitForReport(device);
    await captureScreen(device, 'analysis-offline');
    await device.getButton('상담 보고서 인쇄').tap();
    await typeComment(
      device,
      '그림을 끝까지 살펴본 뒤에 고르는 모습이 늘었어요.',
    );
    await expect(device.getButton('인쇄하기')).toBeEnabled();
    await captureScreen(device, 'report-print');
    await device.getButton('선생님 한마디').tap();
    await captureScreen(device, 'report-comment');
  });
});

test('analysis with no trials', async ({
  device,
  center,
  api,
  captureScreen,
}) => {
  const { student } = center;
  await openAnalysis(device, center);
  await captureScreen(device, 'analysis-empty');
  await api.pushRecords(student, {
    activityRuns: [
      createSpeechRun(student, 1, [
        'accurate',
        'approximate',
        'approximate',
        'vocalized',
        'accurate',
      ]),
      createSpeechRun(student, 3, ['listened', 'vocalized']),
    ],
  });
  await device
    .getButton(/2번 했어요/)
    .first()
    .tap();
  await expect(device.page.getByText('어른이 들은 말소리')).toBeVisible();
  await captureScreen(device, 'analysis-open-ended');
});

test('analysis while history arrives', async ({
  device,
  center,
  captureScreen,
}) => {
  // History requests stay unanswered.
  await device.page.route(/\/sync\?.*scope=history/, () => {});
  await openHomeWithStudent(device, center);
  await device.getButton('학습 분석').tap();
  await expect(
    device.page.getByText(/^지난 기록을 받아 오는 중/),
  ).toBeVisible();
  await captureScreen(device, 'analysis-arriving');
});

test('guardian report', async ({ device, createCenter, captureScreen }) => {
  const { student } = await createCenter({ historyWeekCount: 8 });
  await openGuardianReport(device, student);
  await captureScreen(device, 'guardian-report');
});

test('empty guardian report', async ({ device, center, captureScreen }) => {
  await openGuardianReport(device, center.student);
  await captureScreen(device, 'guardian-report-empty');
});
