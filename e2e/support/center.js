import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { promisify } from 'node:util';
import { expect } from '@playwright/test';
import accounts from '../../dev/accounts.json';
import { ROOT_DIRECTORY } from '../../dev/processes';

const PYTHON_PATH = path.join(ROOT_DIRECTORY, 'server/.venv/bin/python');

export const CENTER_PASSWORD = accounts.centerAccounts[0].password;

export const getCenterUrl = pagePath =>
  `${process.env.E2E_API_URL}/center/${pagePath}`;

export const createEmail = () => `${randomUUID().slice(0, 8)}@example.com`;

export const getMailLink = ({ text }) => text.match(/http\S+/)[0];

/** The center's pages inside the app's web view. */
export const getCenterFrame = device =>
  device.page.frameLocator('iframe[title="센터 계정 로그인"]');

/** Returns the last `{subject, text, html}` that the dev server printed for `recipient`. */
export async function getLastMail(recipient) {
  const query = new URLSearchParams({ recipient });
  const response = await fetch(`${process.env.E2E_API_URL}/dev/mail?${query}`);
  return (await response.json()).at(-1);
}

/** `scope` is a page or a frame that shows the sign-in form. */
export async function submitSignIn(scope, { email, password }) {
  await scope.getByLabel('이메일').fill(email);
  await scope.getByLabel('비밀번호').fill(password);
  await scope.getByRole('button', { name: '로그인' }).click();
}

export async function signInToCenterPages(page, account) {
  await page.goto(getCenterUrl('sign-in'));
  await submitSignIn(page, account);
  await expect(page.getByRole('button', { name: '로그아웃' })).toBeVisible();
}

/** From the app's Sign-in screen to Teacher Home. */
export async function signInWithCenterAccount(device, account) {
  await device.getButton('센터 계정으로 로그인').tap();
  await submitSignIn(getCenterFrame(device), account);
  await expect(
    device.page.getByRole('heading', { name: '선생님 홈' }),
  ).toBeVisible();
}

/** From the student list, adds the students with `labels` and returns their codes. */
export async function addStudents(scope, labels) {
  await scope.getByRole('link', { name: '학생 추가' }).click();
  for (const name of labels) {
    await scope.getByRole('checkbox', { name, exact: true }).check();
  }
  await scope.getByRole('button', { name: '추가하고 코드 발급' }).click();
  return readCodes(scope);
}

export async function readCodes(scope) {
  const codes = scope.getByRole('img', { name: /^학습 코드/ });
  await expect(codes.first()).toBeVisible();
  return codes.allTextContents();
}

/** Runs `create-center` with the real worker, Redis and SMTP, and returns the delivered mail. */
async function runCreateCenterCommand(name, email) {
  const { stdout } = await promisify(execFile)(
    PYTHON_PATH,
    ['-m', 'dev.server.mail_pipeline', name, email, process.env.E2E_API_URL],
    {
      cwd: ROOT_DIRECTORY,
      env: {
        ...process.env,
        DATABASE_URL: process.env.E2E_DATABASE_URL,
        PYTHONPATH: 'server',
      },
    },
  );
  return JSON.parse(stdout);
}

/**
 * Goes from the server command through the mailed invitation to a new student, who is
 * linked to the account's teacher. Returns `{account: {email, password}, student: {code, label}}`.
 */
export async function setUpCenterFromCommand(browser) {
  const account = { email: createEmail(), password: CENTER_PASSWORD };
  const mail = await runCreateCenterCommand('새싹 발달센터', account.email);

  const page = await browser.newPage();
  await page.goto(getMailLink(mail));
  await page.getByLabel('새 비밀번호').fill(account.password);
  await page.getByRole('button', { name: '계정 만들기' }).click();
  const label = '파란 고래';
  const [code] = await addStudents(page, [label]);
  await page.close();
  return { account, student: { code, label } };
}
