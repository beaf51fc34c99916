import { expect, test } from './support';
import { openAdultArea } from './support/adult';
import {
  chooseBoardWords,
  chooseOption,
  openAdultTool,
  openCatalogActivity,
  printPreviewedPage,
  waitForPreview,
} from './support/print';

const ONE_A4_PAGE = { pageCount: 1, isA4: true };
const MARKUP = '<img src=x> "물" & <b>';
/** The header's picture and the footer's mascot. */
const FRAME_IMAGE_COUNT = 2;

const createWordRecord = (student, fields) => ({
  id: 'custom-word',
  studentId: student.id,
  boardKind: 'word',
  categoryId: 'core',
  wordClass: 'phrase',
  imageRef: 'picture:apple',
  order: 0,
  isHidden: false,
  ...fields,
});

test('acceptance check 11: a low-tech board previews and prints as one A4 page', async ({
  device,
  center,
  renderPdf,
}) => {
  await device.signIn(center.student);
  await openAdultArea(device);
  await device.getButton('의사소통판 인쇄').tap();
  await expect(await waitForPreview(device)).toContainText('도와주세요');

  const pdf = await renderPdf(await printPreviewedPage(device));

  expect(pdf).toMatchObject(ONE_A4_PAGE);
  expect(pdf.imageCount).toBe(24 + FRAME_IMAGE_COUNT);
  expect(pdf.text).toContain('기다려 주세요');
});

test('the largest category stays one page at 200 % text', async ({
  device,
  center,
  api,
  renderPdf,
}) => {
  await api.updateSettings(center.student, { textScale: 200 });
  await openAdultTool(device, center.student, '의사소통판 인쇄');
  await chooseOption(device, '주제별');
  await device.getButton('물건').tap();
  await device.getButton('모두').tap();
  await device.page.getByRole('switch', { name: '꼭 필요한 말 넣기' }).tap();

  const pdf = await renderPdf(await printPreviewedPage(device));

  expect(pdf).toMatchObject(ONE_A4_PAGE);
  expect(pdf.imageCount).toBeGreaterThan(100);
});

test('markup in a word prints as text', async ({
  device,
  center,
  api,
  renderPdf,
}) => {
  await api.pushRecords(center.student, {
    boardTiles: [createWordRecord(center.student, { word: MARKUP })],
  });
  await openAdultTool(device, center.student, '의사소통판 인쇄');
  await chooseOption(device, '주제별');
  await device.getButton('내 낱말').tap();

  const pdf = await renderPdf(await printPreviewedPage(device));

  expect(pdf).toMatchObject(ONE_A4_PAGE);
  expect(pdf.text).toContain(MARKUP);
});

test('chosen words can be reprinted on another device', async ({
  device,
  openDevice,
  center,
  queryDatabase,
}) => {
  await openAdultTool(device, center.student, '의사소통판 인쇄');
  await chooseOption(device, '고른 낱말');
  await chooseBoardWords(device, ['우유', '김밥']);
  await expect
    .poll(() =>
      queryDatabase('SELECT id FROM board_tiles WHERE student_id = $1', [
        center.student.id,
      ]),
    )
    .toHaveLength(2);

  const otherDevice = await openDevice({ name: 'other' });
  await openAdultTool(otherDevice, center.student, '의사소통판 인쇄');
  await chooseOption(otherDevice, '고른 낱말');

  await expect(await waitForPreview(otherDevice)).toContainText(/우유\s+김밥/);
});

test('a worksheet at a chosen level is shared as one A4 page', async ({
  device,
  center,
  renderPdf,
}) => {
  await openAdultTool(device, center.teacher, '학습지');
  await openCatalogActivity(device, '그림자 짝 찾기');
  await chooseOption(device, '5단계');
  await chooseOption(device, '5개');
  await device.getButton('PDF 공유').tap();
  await expect.poll(device.getSharedDocuments).toHaveLength(1);

  const [{ html, fileName }] = await device.getSharedDocuments();
  const pdf = await renderPdf(html);

  expect(fileName).toBe('학습지-그림자-짝-찾기-5단계.pdf');
  expect(pdf).toMatchObject(ONE_A4_PAGE);
  expect(pdf.text).toContain('무엇의 그림자일까요?');
  expect(html.match(/<image\b/g).length).toBeGreaterThanOrEqual(30);
});

test("markup in an activity's title prints as text", async ({
  device,
  center,
  api,
  renderPdf,
}) => {
  const title = `${MARKUP} ${'아주 긴 제목 '.repeat(9)}끝`;
  await api.pushRecords(center.teacher, {
    activities: [
      {
        id: 'custom-activity',
        studentId: center.student.id,
        area: 'language',
        title,
        level: 1,
        itemsJson: { kind: 'listen', lexemeIds: ['apple', 'milk', 'ball'] },
        guideText: '',
      },
    ],
  });
  await openAdultTool(device, center.teacher, '학습지');
  await openCatalogActivity(device, title);

  const pdf = await renderPdf(await printPreviewedPage(device));

  expect(pdf).toMatchObject(ONE_A4_PAGE);
  expect(pdf.text).toContain(title);
});

test('a teaching guide prints as one A4 page', async ({
  device,
  center,
  renderPdf,
}) => {
  await openAdultTool(device, center.teacher, '지도안');
  await openCatalogActivity(device, '손 씻기 순서');
  await device.getButton('지도안 인쇄').tap();

  const pdf = await renderPdf(await printPreviewedPage(device));

  expect(pdf).toMatchObject(ONE_A4_PAGE);
  expect(pdf.text).toContain('생활에서 이어 가기');
});
