import { expect, test } from './support';
import {
  addStudents,
  CENTER_PASSWORD,
  getCenterFrame,
  getCenterUrl,
  getLastMail,
  getMailLink,
  readCodes,
  setUpCenterFromCommand,
  signInToCenterPages,
  signInWithCenterAccount,
  submitSignIn,
} from './support/center';
import { watchForeignRequests } from './support/network';
import { printPageToPdf } from './support/pdf';

const TEN_LABELS = [
  '파란 고래',
  '노란 별',
  '초록 나무',
  '빨간 기차',
  '보라 토끼',
  '주황 펭귄',
  '분홍 돌고래',
  '청록 나비',
  '파란 로켓',
  '노란 풍선',
];

test('signs a child in with a code from a center that the server command created', async ({
  browser,
  device,
}) => {
  const { student } = await setUpCenterFromCommand(browser);
  await device.signIn(student);
  await expect(device.page.getByText('자유 놀이 날')).toBeVisible();
});

test("opens Teacher Home with the account's students after the center sign-in", async ({
  device,
  center,
}) => {
  const { email, password } = center.centerAccount;
  await signInWithCenterAccount(device, {
    email: ` ${email.toUpperCase()} `,
    password,
  });
  await expect(device.getButton(/파란 고래/)).toBeVisible();
});

test('stays in the web view after a wrong password', async ({
  device,
  center,
}) => {
  const { email } = center.centerAccount;
  await device.getButton('센터 계정으로 로그인').tap();
  const frame = getCenterFrame(device);
  await submitSignIn(frame, { email, password: 'wrong-password' });
  await expect(frame.getByRole('alert')).toHaveText(
    '이메일이나 비밀번호가 맞지 않아요.',
  );
  await expect(frame.getByLabel('이메일')).toHaveValue(email);
});

test('loads the center sign-in on retry once the connection returns', async ({
  device,
}) => {
  await device.setOffline(true);
  await device.getButton('센터 계정으로 로그인').tap();
  await expect(
    device.page.getByText('센터 화면을 열지 못했어요'),
  ).toBeVisible();
  await device.setOffline(false);
  await device.getButton('다시 시도').tap();
  await expect(getCenterFrame(device).getByLabel('이메일')).toBeVisible();
});

test('shows a student who was added in the web view on Teacher Home', async ({
  device,
  center,
}) => {
  const account = center.centerAccount;
  await signInWithCenterAccount(device, account);
  await device.getButton('학생 관리').tap();
  await submitSignIn(getCenterFrame(device), account);
  await addStudents(getCenterFrame(device), ['노란 별']);
  await device.getButton('뒤로').last().tap();
  await expect(device.getButton(/노란 별/)).toBeVisible();
});

test('signs in with the password that was set through the reset mail', async ({
  page,
  center,
}) => {
  const { email } = center.centerAccount;
  const password = `${CENTER_PASSWORD} 두 번째`;
  await page.goto(getCenterUrl('forgot-password'));
  await page.getByLabel('이메일').fill(email);
  await page.getByRole('button', { name: '링크 받기' }).click();
  await expect(page.getByText('메일함을 확인해 주세요')).toBeVisible();
  await page.goto(getMailLink(await getLastMail(email)));
  await page.getByLabel('새 비밀번호').fill(password);
  await page.getByRole('button', { name: '비밀번호 바꾸기' }).click();
  await page.getByRole('button', { name: '로그아웃' }).click();

  await submitSignIn(page, { email, password });
  await expect(page.getByRole('link', { name: /파란 고래/ })).toBeVisible();
});

test('keeps a reissued code valid when its page is reloaded', async ({
  page,
  center,
  device,
}) => {
  await signInToCenterPages(page, center.centerAccount);
  await page.getByRole('link', { name: /파란 고래/ }).click();
  await page.getByRole('link', { name: '새 코드 발급' }).click();
  await page.getByRole('button', { name: '새 코드 발급' }).click();
  const [code] = await readCodes(page);
  await page.reload();
  await expect(page.getByText('이미 새 코드를 발급했어요')).toBeVisible();

  await device.signIn({ code });
  await expect(device.page.getByText('자유 놀이 날')).toBeVisible();
});

test.describe('in a center with no students', () => {
  test.use({ centerOptions: { studentCount: 0 } });

  test('prints ten code cards on one A4 page', async ({
    page,
    center,
  }, testInfo) => {
    await signInToCenterPages(page, center.centerAccount);
    const codes = await addStudents(page, TEN_LABELS);
    const pdf = await printPageToPdf(
      page,
      testInfo.outputPath('code-cards.pdf'),
    );
    expect(codes).toHaveLength(10);
    expect(pdf).toMatchObject({ pageCount: 1, isA4: true });
  });

  test('loads every resource from its own server within the content security policy', async ({
    page,
    center,
    api,
  }) => {
    const problems = [];
    watchForeignRequests(page, [api.url], url => problems.push(url));
    page.on('console', message => problems.push(message.text()));
    await signInToCenterPages(page, center.centerAccount);
    await addStudents(page, ['파란 고래']);
    await page.waitForLoadState();
    expect(problems).toEqual([]);
  });
});
