import { act } from '@testing-library/react-native';
import { createFakeServer } from '../fakes/server';
import {
  findText,
  openAdultArea,
  pressControl,
  renderApp,
} from '../support/renderApp';

let teacher, services, firstLabel;

beforeEach(async () => {
  const server = createFakeServer();
  const students = [server.addStudent(), server.addStudent()];
  firstLabel = students[0].profile.displayLabel;
  teacher = server.addTeacher(students);
  ({ services } = await renderApp({ server, account: teacher }));
  await openAdultArea();
});

async function unlinkFirstStudent() {
  teacher.studentIds = teacher.studentIds.slice(1);
  await act(() => services.sync.syncNow());
}

it("replaces the student's open editor with an explanation", async () => {
  await pressControl(new RegExp(`^${firstLabel},`));
  await pressControl('학생 설정');
  await pressControl('일과 꾸미기');
  await unlinkFirstStudent();
  expect(await findText('더 이상 맡은 학생이 아니에요')).toBeOnTheScreen();
});

it('drops the student from an open assignment form', async () => {
  await pressControl('과제 내기');
  await pressControl('과제 추가');
  await pressControl('같은 그림 찾기', 'checkbox');
  await unlinkFirstStudent();
  expect(await findText('학생 1명 · 1일 · 활동 1개')).toBeOnTheScreen();
});
