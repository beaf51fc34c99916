import { expect, test } from './support';
import {
  setUpCenterFromCommand,
  signInWithCenterAccount,
} from './support/center';
import { createPlayer, MATCH_ACTIVITY } from './support/player';
import { printPreviewedPage } from './support/print';
import {
  getChart,
  openAnalysis,
  openGuardianReport,
  selectPeriod,
  typeComment,
} from './support/reports';
import { assignInApp, getVisibleText } from './support/teacher';

const DISCLAIMER =
  '이 기록은 한 상황에서 한 과제를 관찰한 것입니다. 진단이 아니며, 아이의 가치나 장애 정도를 뜻하지 않습니다.';

test("a new center's first assignment reaches the teacher's chart", async ({
  browser,
  device,
  openDevice,
}) => {
  test.slow();
  const { account, student } = await setUpCenterFromCommand(browser);
  await signInWithCenterAccount(device, account);
  await assignInApp(device, [MATCH_ACTIVITY]);
  await expect(
    device.page.getByRole('radio', { name: /과제 1개 중 0개 완료/ }),
  ).toBeVisible();
  await device.getButton('뒤로').tap();
  await device.getButton('학습 분석').tap();
  await expect(getVisibleText(device, '최근 8주 기록이 없어요')).toBeVisible();

  const childDevice = await openDevice({ name: 'child' });
  await childDevice.signIn(student);
  await childDevice.selectTarget(new RegExp(MATCH_ACTIVITY.title));
  const player = createPlayer(childDevice);
  await player.answerWithHelp();
  await player.waitForChoices();
  await childDevice.selectTarget(/다시 듣기/);
  await player.finishRun(player.answerCorrectly);

  await expect(getChart(device)).toHaveAccessibleName(
    '스스로 성공한 비율 그래프. 이번 주 5회 중 80%',
  );
  for (const name of [
    '첫 시도 3회',
    '스스로 4회',
    '도움받아 성공 1회',
    '반응 없음 0회',
  ]) {
    await expect(device.page.getByRole('group', { name })).toBeVisible();
  }
  await expect(getVisibleText(device, '우연히 맞힐 확률 33%')).toBeVisible();
  await expect(
    device.getButton('같은 그림 찾기, 1단계 · 최근 5회, 80%'),
  ).toBeVisible();
});

test('a pinned level reaches the server', async ({ device, center, api }) => {
  await openAnalysis(device, center.teacher);
  await device.getButton('시지각').tap();
  await device.getButton(new RegExp(`^${MATCH_ACTIVITY.title}`)).tap();
  await device.page.getByRole('radio', { name: '4단계' }).tap();
  await device.page.getByRole('switch', { name: '이 단계로 고정' }).tap();

  await expect
    .poll(() => api.pullRecords(center.student, 'current'))
    .toMatchObject({
      activityProgress: [{ id: MATCH_ACTIVITY.id, level: 4, isPinned: true }],
    });
});

test.describe('with eight weeks of history', () => {
  test.use({ centerOptions: { studentCount: 3, historyWeekCount: 8 } });

  test('a tap on the chart shows the numbers of that point', async ({
    device,
    center,
  }) => {
    await openAnalysis(device, center.teacher);
    await selectPeriod(device, '4주');
    const summary = await getChart(device).getAttribute('aria-label');
    const [, name, total, rate] = summary.match(/, (.+?) (\d+회) 중 (\d+%)/);
    const { width, height } = await getChart(device).boundingBox();

    await getChart(device).tap({
      position: { x: width * 0.42, y: height / 2 },
    });

    await expect(getVisibleText(device, `${name} ${total}`)).toBeVisible();
    await expect(device.page.getByTestId('point-rate')).toHaveText(rate);
  });

  test('the fullest report is one A4 page, with markup in a comment as text', async ({
    device,
    center,
    renderPdf,
  }) => {
    const comment = `<img src=x> <b>잘했어요</b> & ${'끝까지 살펴보고 골랐어요. '.repeat(11)}끝`;
    await openAnalysis(device, center.teacher);
    await device.getButton(center.students[2].profile.displayLabel).tap();
    await device.getButton('상담 보고서 인쇄').tap();
    await typeComment(device, comment);

    const pdf = await renderPdf(await printPreviewedPage(device));

    expect(pdf).toMatchObject({ pageCount: 1, isA4: true });
    expect(pdf.text).toContain('첫 번째 자리를 먼저 골랐어요');
    expect(pdf.text).toContain(comment);
    expect(pdf.text).toContain(DISCLAIMER);
  });

  test('a guardian prints the report', async ({
    device,
    center,
    renderPdf,
  }) => {
    await openGuardianReport(device, center.student);
    await device.getButton('기록 인쇄').tap();

    const pdf = await renderPdf(await printPreviewedPage(device));

    expect(pdf).toMatchObject({ pageCount: 1, isA4: true });
    expect(pdf.text).toContain('파란 고래 학습 보고서');
  });
});
