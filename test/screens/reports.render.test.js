import { screen } from '@testing-library/react-native';
import { createFakeServer } from '../fakes/server';
import { createTrialChange } from '../support/recordFactories';
import {
  findText,
  openAdultArea,
  pressControl,
  renderApp,
} from '../support/renderApp';

const ACTIVITY_ID = 'visual-same-picture';
const DISCLAIMER =
  '이 기록은 한 상황에서 한 과제를 관찰한 것입니다. 진단이 아니며, 아이의 가치나 장애 정도를 뜻하지 않습니다.';

let server;
let student;

beforeEach(() => {
  server = createFakeServer();
  student = server.addStudent();
  for (const outcome of [
    'independent',
    'independent',
    'independent',
    'assisted',
  ]) {
    const { type, record } = createTrialChange(student.id, {
      activityId: ACTIVITY_ID,
      outcome,
      isFirstCorrect: false,
    });
    server.addRecord(type, record);
  }
  server.addRecord('activityRuns', {
    id: 'run',
    studentId: student.id,
    activityId: ACTIVITY_ID,
    level: 1,
    randomSeed: 1,
    startedAt: new Date().toISOString(),
    endedAt: null,
    completedItemCount: 4,
    speechObservations: [],
  });
});

async function openAnalysis() {
  const app = await renderApp({
    server,
    account: server.addTeacher([student]),
  });
  await openAdultArea();
  await pressControl('학습 분석');
  return app;
}

it('shows the chart in Analysis', async () => {
  await openAnalysis();
  expect(await screen.findByLabelText(/이번 주 4회 중 75%$/)).toBeTruthy();
});

it('ends Analysis with the disclaimer', async () => {
  await openAnalysis();
  expect(await findText(DISCLAIMER)).toBeTruthy();
});

it('restarts the recent rate when a teacher sets a level', async () => {
  await openAnalysis();
  await pressControl('같은 그림 찾기, 1단계 · 최근 4회, 75%');
  await pressControl('3단계', 'radio');
  await pressControl('이 단계로 고정', 'switch');
  await pressControl('뒤로');
  expect(await findText('3단계 고정 · 이 단계는 아직 안 했어요')).toBeTruthy();
});

it('lists an open-ended activity with no runs', async () => {
  await openAnalysis();
  await pressControl('말소리, 기록 없음');
  await pressControl(/^아에이오우/);
  expect(await findText('놀이 기록 · 0번')).toBeTruthy();
});

it('offers a comment on the printed report', async () => {
  await openAnalysis();
  await pressControl('상담 보고서 인쇄');
  await pressControl('선생님 한마디');
  expect(await screen.findByLabelText('보호자에게 전할 말')).toBeTruthy();
});

it('gives the guardian the counts in a sentence', async () => {
  await renderApp({ server, account: student });
  await openAdultArea();
  await pressControl('학습 기록');
  expect(await findText('4번 가운데 3번을 스스로 해냈어요')).toBeTruthy();
  expect(await findText(DISCLAIMER)).toBeTruthy();
});
