import { act, screen } from '@testing-library/react-native';
import dayjs from 'dayjs';
import { createActivityRecords } from '../../src/domain/customActivities';
import { createFakeServer } from '../fakes/server';
import { typeText } from '../support/mediaScreens';
import {
  createAssignmentChange,
  createSessionChange,
  createTrialChange,
} from '../support/recordFactories';
import {
  findText,
  openAdultArea,
  pressControl,
  renderApp,
} from '../support/renderApp';

const getDate = dayOffset => dayjs().add(dayOffset, 'day').format('YYYY-MM-DD');
const findButton = name => screen.findByRole('button', { name });

const createAssignment = (studentId, fields) =>
  createAssignmentChange(studentId, {
    activityId: 'visual-same-picture',
    date: getDate(0),
    ...fields,
  });

/** Opens Teacher Home offline with one student, whose records come from `createChanges(studentId, teacherId)`. */
async function renderTeacherHome(createChanges = () => []) {
  const server = createFakeServer();
  const student = server.addStudent();
  const teacher = server.addTeacher([student]);
  createChanges(student.id, teacher.id).forEach(({ type, record }) =>
    server.addRecord(type, record),
  );
  const { device, services } = await renderApp({ server, account: teacher });
  await act(async () => device.network.setConnected(false));
  await openAdultArea();
  return { displayLabel: student.profile.displayLabel, services };
}

it('offers to link students when the teacher has none', async () => {
  const server = createFakeServer();
  await renderApp({ server, account: server.addTeacher() });
  await openAdultArea();
  expect(await findButton('학생 연결하기')).toBeOnTheScreen();
});

it("shows a student's progress on Teacher Home", async () => {
  await renderTeacherHome(studentId => [
    createAssignment(studentId, { status: 'done' }),
  ]);
  expect(await findButton(/1개 중 1개 완료/)).toBeOnTheScreen();
});

it("shows a student's side bias on Teacher Home", async () => {
  await renderTeacherHome(studentId =>
    Array.from({ length: 20 }, () =>
      createTrialChange(studentId, { firstSelectedIndex: 2 }),
    ),
  );
  expect(await findButton(/세 번째 자리를 자주 골라요/)).toBeOnTheScreen();
});

it('starts a session with guide mode on', async () => {
  const { displayLabel } = await renderTeacherHome();
  await pressControl('수업 시작');
  await pressControl(displayLabel);
  expect(await findButton('수업 끝내기')).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: '가이드 모드' })).toBeChecked();
});

it('shows the date of a session that was left open on an earlier day', async () => {
  const { displayLabel, services } = await renderTeacherHome();
  const yesterday = dayjs().subtract(1, 'day');
  jest.spyOn(services.clock, 'now').mockReturnValue(yesterday.valueOf());
  await pressControl('수업 시작');
  await pressControl(displayLabel);
  expect(
    await findText(new RegExp(`수업 중 · ${yesterday.format('M월 D일')}`)),
  ).toBeOnTheScreen();
});

async function openPastSession(fields) {
  await renderTeacherHome((studentId, teacherId) => [
    createSessionChange(studentId, {
      teacherId,
      endedAt: new Date().toISOString(),
      ...fields,
    }),
  ]);
  await pressControl(/오늘 과제 없음/);
  await pressControl('지난 수업');
  await pressControl(/부터 1분/);
}

it("shows a colleague's session notes without an editor", async () => {
  await openPastSession({ teacherId: 'colleague', notes: '동료의 메모' });
  await findText('다른 선생님이 쓴 메모예요. 쓴 선생님만 고칠 수 있어요.');
  expect(screen.queryByDisplayValue('동료의 메모')).toBeNull();
});

it("keeps an edit of a past session's notes", async () => {
  await openPastSession();
  await screen.findByLabelText('수업 메모');
  await typeText('수업 메모', '덧붙인 메모');
  await pressControl('뒤로');
  expect(await findText(/덧붙인 메모/)).toBeOnTheScreen();
});

it('adds an assignment to the plan', async () => {
  await renderTeacherHome();
  await pressControl('과제 내기');
  await pressControl('과제 추가');
  await pressControl('같은 그림 찾기', 'checkbox');
  await pressControl('과제 1개 내기');
  expect(await findButton('같은 그림 찾기, 시작 전')).toBeOnTheScreen();
});

it('copies last week without its stamps', async () => {
  await renderTeacherHome(studentId => [
    createAssignment(studentId, { date: getDate(-7), status: 'done' }),
  ]);
  await pressControl('과제 내기');
  await pressControl('지난주 복사');
  await pressControl('복사하기');
  expect(await findButton('같은 그림 찾기, 시작 전')).toBeOnTheScreen();
});

it('asks before removing a stamped assignment', async () => {
  await renderTeacherHome(studentId => [
    createAssignment(studentId, { status: 'done' }),
  ]);
  await pressControl('과제 내기');
  await pressControl('같은 그림 찾기, 도장 받았어요');
  await pressControl('같은 그림 찾기 빼기');
  expect(await findText('같은 그림 찾기 과제를 뺄까요?')).toBeOnTheScreen();
});

describe('a stored custom activity', () => {
  beforeEach(async () => {
    await renderTeacherHome(studentId =>
      createActivityRecords('snacks', {
        title: '간식',
        kind: 'match',
        lexemeIds: ['apple', 'banana'],
        guideText: '',
        studentIds: [studentId],
      }).map(record => ({ type: 'activities', record })),
    );
    await pressControl('직접 만든 활동');
    await pressControl('간식');
  });

  it('is listed with its edited title', async () => {
    await typeText('활동 이름', '  좋아하는   과일 ');
    await pressControl('저장');
    expect(await findButton('좋아하는 과일')).toBeOnTheScreen();
  });

  it('leaves the list once its deletion is confirmed', async () => {
    await pressControl('활동 지우기');
    await pressControl('지우기');
    expect(await findText(/꼭 맞는 활동을 만들어/)).toBeOnTheScreen();
  });
});

describe('a new custom activity', () => {
  beforeEach(async () => {
    await renderTeacherHome();
    await pressControl('직접 만든 활동');
    await pressControl('활동 만들기');
    await typeText('활동 이름', '간식');
  });

  it('explains a missing word selection', async () => {
    await pressControl('저장');
    expect(await findText(/2개부터 40개까지/)).toBeOnTheScreen();
  });

  it('asks before discarding a draft', async () => {
    await pressControl('뒤로');
    expect(await findText('저장하지 않고 나갈까요?')).toBeOnTheScreen();
  });
});
