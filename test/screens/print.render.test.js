import { fireEvent, screen } from '@testing-library/react-native';
import { createFakePrinter } from '../fakes/printer';
import { createFakeServer } from '../fakes/server';
import {
  findText,
  openAdultArea,
  pressControl,
  renderApp,
  selectTarget,
} from '../support/renderApp';

const getPreviewHtml = async () =>
  (await screen.findByTestId('page-view')).props.html;

async function openBoardPrint({ records = [], deviceOverrides } = {}) {
  const server = createFakeServer();
  const account = server.addStudent();
  records.forEach(record =>
    server.addRecord('boardTiles', { ...record, studentId: account.id }),
  );
  const app = await renderApp({ server, account, deviceOverrides });
  await openAdultArea();
  await pressControl('의사소통판 인쇄');
  return app;
}

async function openActivity(toolLabel, title) {
  const server = createFakeServer();
  const student = server.addStudent({ choiceCount: 4, imageStyle: 'drawing' });
  server.addRecord('activityProgress', {
    id: 'visual-shadow',
    activityId: 'visual-shadow',
    studentId: student.id,
    level: 3,
    levelChangedAt: '2027-01-04T00:00:00.000Z',
    isPinned: false,
  });
  await renderApp({ server, account: server.addTeacher([student]) });
  await openAdultArea();
  await pressControl(toolLabel);
  fireEvent.changeText(screen.getByLabelText('활동 찾기'), title);
  await pressControl(title);
}

describe('BoardPrint', () => {
  it('leaves the cell of a hidden quick-talk tile empty', async () => {
    const hiddenTile = {
      id: 'quick:9',
      boardKind: 'quick',
      word: '더',
      order: 9,
      isHidden: true,
    };
    await openBoardPrint({ records: [hiddenTile] });
    const cells = (await getPreviewHtml()).match(
      /<div class="tile">|<div><\/div>/g,
    );
    expect(cells).toHaveLength(24);
    expect(cells.indexOf('<div></div>')).toBe(9);
  });

  it('cannot print before a word is chosen', async () => {
    await openBoardPrint();
    await pressControl('고른 낱말', 'radio');
    expect(screen.getByRole('button', { name: '인쇄하기' })).toBeDisabled();
  });

  it('shows a failed print', async () => {
    const { device } = await openBoardPrint();
    device.printer.isFailing = true;
    await pressControl('인쇄하기');
    expect(await findText(/^인쇄 창을 열지 못했어요/)).toBeOnTheScreen();
  });

  it('renders the page on retry after a failed asset read', async () => {
    const printer = createFakePrinter();
    jest
      .spyOn(printer, 'readAsset')
      .mockRejectedValueOnce(new Error('Read failed'));
    await openBoardPrint({ deviceOverrides: { printer } });
    await pressControl('다시 시도');
    expect(await getPreviewHtml()).toContain('도와주세요');
  });
});

describe('Worksheets', () => {
  it("starts from the student's level and settings", async () => {
    await openActivity('학습지', '그림자 짝 찾기');
    const checkedOptions = screen.getAllByRole('radio', { checked: true });
    expect(
      checkedOptions.map(option => option.props.accessibilityLabel),
    ).toEqual(['3단계', '4개', '선 그림']);
  });

  it('draws other items on request', async () => {
    await openActivity('학습지', '모양 맞추기');
    const firstHtml = await getPreviewHtml();
    await pressControl('다른 문제');
    expect(await getPreviewHtml()).not.toBe(firstHtml);
  });
});

describe('Guide', () => {
  it('opens the worksheet of its activity', async () => {
    await openActivity('지도안', '손 씻기 순서');
    await pressControl('학습지 만들기');
    expect(await getPreviewHtml()).toContain('손 씻기 순서');
  });

  it('previews itself for printing', async () => {
    await openActivity('지도안', '소리 연주');
    await pressControl('지도안 인쇄');
    expect(await getPreviewHtml()).toContain('도움 줄여 가기');
  });

  it('leaves the adult area when it opens its task', async () => {
    await openActivity('지도안', '손 씻기 순서');
    await pressControl('손 씻기 순서 열기');
    await selectTarget(/^(뒤로|돌아가기)$/);
    expect(
      await screen.findByRole('button', { name: /^어른/ }),
    ).toBeOnTheScreen();
  });
});
