import { expect, test } from '../support';
import {
  addStudents,
  CENTER_PASSWORD,
  createEmail,
  getCenterFrame,
  getCenterUrl,
  getLastMail,
  getMailLink,
  signInToCenterPages,
  submitSignIn,
} from '../support/center';

// No child's settings apply on these screens.
const STANDARD_PALETTE = { isHighContrast: false };
const A4_VIEWPORT = { width: 703, height: 1032 };

// The contrast check adds an inline style sheet, which the pages' policy would block.
test.use({ bypassCSP: true });

// The pages follow the browser's text size, so the large-text project sets that.
test.beforeEach(async ({ page, studentSettings }) => {
  const session = await page.context().newCDPSession(page);
  const standard = (16 * (studentSettings?.textScale ?? 100)) / 100;
  await session.send('Page.setFontSizes', { fontSizes: { standard } });
});

/** Returns helpers for a browser page on the center's site. */
function createSite(page, captureScreen) {
  return {
    async capture(name, heading) {
      await expect(
        page.getByRole('heading', { name: heading, level: 1 }),
      ).toBeVisible();
      await captureScreen({ page }, `center-${name}`, STANDARD_PALETTE);
    },
    openLink: name => page.getByRole('link', { name }).first().click(),
    submitForm: name => page.getByRole('button', { name, exact: true }).click(),
  };
}

test('center sign-in in the app', async ({ device, captureScreen }) => {
  await device.setOffline(true);
  await device.getButton('센터 계정으로 로그인').tap();
  await expect(device.getButton('다시 시도')).toBeVisible();
  await captureScreen(device, 'center-app-offline', STANDARD_PALETTE);

  await device.setOffline(false);
  await device.getButton('다시 시도').tap();
  await expect(getCenterFrame(device).getByLabel('이메일')).toBeVisible();
  await expect(device.page.getByText('불러오는 중')).toBeHidden();
  await captureScreen(device, 'center-app-sign-in', STANDARD_PALETTE);
});

test('center sign-in and password reset', async ({
  page,
  center,
  captureScreen,
}) => {
  const { capture, openLink, submitForm } = createSite(page, captureScreen);
  const { email } = center.centerAccount;
  await page.goto(getCenterUrl('sign-in'));
  await capture('sign-in', '로그인');
  await submitSignIn(page, { email, password: 'wrong-password' });
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('sign-in-error', '로그인');
  await openLink('비밀번호를 잊었어요');
  await capture('forgot-password', '비밀번호 찾기');
  await page.getByLabel('이메일').fill(email);
  await submitForm('링크 받기');
  await capture('reset-requested', '메일함을 확인해 주세요');

  const mail = await getLastMail(email);
  await page.setContent(mail.html);
  await capture('mail-reset', '비밀번호를 다시 정해 주세요');
  await page.goto(getMailLink(mail));
  await capture('reset-password', '새 비밀번호 정하기');
  await page.goto(getCenterUrl('reset-password?token=used'));
  await capture('expired-link', '쓸 수 없는 링크예요');
});

test('center invitation', async ({ page, createCenter, captureScreen }) => {
  const { capture, openLink, submitForm } = createSite(page, captureScreen);
  const { centerAccount } = await createCenter({ studentCount: 0 });
  const email = createEmail();
  await signInToCenterPages(page, centerAccount);
  await openLink('동료 초대');
  await page.getByLabel('이메일').fill(email);
  await submitForm('초대 메일 보내기');
  await expect(page.getByRole('status')).toBeVisible();
  await capture('invitations', '동료 초대');

  const mail = await getLastMail(email);
  await page.setContent(mail.html);
  await capture('mail-invitation', /초대했어요/);
  await page.goto(getMailLink(mail));
  await capture('accept-invitation', '초대를 받았어요');
  await page.getByLabel('새 비밀번호').fill(CENTER_PASSWORD);
  await submitForm('계정 만들기');
  await capture('students-empty', '첫 학생을 추가해 보세요');
});

test('center management', async ({ page, createCenter, captureScreen }) => {
  const { capture, openLink } = createSite(page, captureScreen);
  const { centerAccount } = await createCenter({
    studentCount: 6,
    teacherCount: 2,
    historyWeekCount: 1,
  });
  await signInToCenterPages(page, centerAccount);
  await capture('students', /^학생/);
  await openLink(/^파란 고래/);
  await capture('student', '파란 고래');
  await openLink('새 코드 발급');
  await capture('reissue-code', '새 코드를 발급할까요?');
  await openLink('취소');
  await openLink('학생 삭제');
  await capture('delete-student', '학생을 삭제할까요?');
  await openLink(/^선생님$/);
  await capture('teachers', /^선생님/);
  await openLink(/주황 돛단배 선생님/);
  await capture('teacher', '주황 돛단배 선생님');
  await openLink('코드 카드');
  await capture('codes', '코드 카드');
  await page.goto(getCenterUrl('add/student'));
  await page.getByRole('checkbox').first().check();
  await capture('add-students', '학생 추가');
});

test('center code cards', async ({ page, center, captureScreen }) => {
  const { capture } = createSite(page, captureScreen);
  await signInToCenterPages(page, center.centerAccount);
  await addStudents(page, ['노란 별', '초록 나무', '분홍 돌고래']);
  await capture('code-cards', '코드를 발급했어요');
  await page.emulateMedia({ media: 'print' });
  await page.setViewportSize(A4_VIEWPORT);
  await captureScreen({ page }, 'center-code-cards-print', STANDARD_PALETTE);
});
