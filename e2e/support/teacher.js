import { expect } from '@playwright/test';
import { openAdultArea } from './adult';

export const getCheckbox = (device, name) =>
  device.page.getByRole('checkbox', { name, exact: true });

/** Screens lower in the stack stay in the page, hidden. */
export const getVisibleText = (device, text) =>
  device.page.getByText(text).filter({ visible: true });

export const getNotesField = device =>
  device.page.getByRole('textbox', { name: '수업 메모' });

export async function openTeacherHome(device, teacher) {
  await device.signIn(teacher);
  await openAdultArea(device);
}

/** On the assignment form, selects `activities`, each `{title, area?, isHomework?}`. */
export async function selectActivities(device, activities) {
  for (const { title, area, isHomework } of activities) {
    if (area) await device.getButton(area).tap();
    await getCheckbox(device, title).tap();
    if (isHomework) await getCheckbox(device, `${title} 숙제`).tap();
  }
}

/** From Teacher Home, assigns `activities` to every student for today. Ends on the plan. */
export async function assignInApp(device, activities) {
  await device.getButton('과제 내기').tap();
  await device.getButton('과제 추가').tap();
  await selectActivities(device, activities);
  await device.getButton(/^과제 \d+개 내기/).tap();
}

/** From Teacher Home, opens the Today of `student`. */
export async function switchStudent(device, student) {
  const { displayLabel } = student.profile;
  await device.getButton('학생 바꾸기').tap();
  await device.getButton(displayLabel).tap();
  await expect(
    device.page.getByRole('img', { name: displayLabel }),
  ).toBeVisible();
}

/** From Teacher Home, opens a session with `student`. */
export async function startSession(device, student) {
  await device.getButton('수업 시작').tap();
  await device.getButton(student.profile.displayLabel).tap();
}

/** In the custom activity editor, fills the title and finds each of `words` by search. */
export async function fillCustomActivity(device, { title, words }) {
  const { page, getButton } = device;
  await page.getByRole('textbox', { name: '활동 이름' }).fill(title);
  await getButton('낱말 고르기').tap();
  for (const word of words) {
    await page.getByRole('textbox', { name: '낱말로 찾기' }).fill(word);
    await getButton(word).tap();
  }
  await getButton('다 골랐어요').tap();
}

/** Activates the first student, whose text size and contrast then apply to the adult screens. */
export async function openHomeWithStudent(device, center) {
  await openTeacherHome(device, center.teacher);
  await switchStudent(device, center.student);
  await openAdultArea(device);
}
