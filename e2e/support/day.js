import { BUILT_IN_ITEMS } from '../../src/content/routines/builtInItems';
import { createItemRecord } from '../../src/domain/scheduleItems';
import { openGuardianTool } from './media';

/** Signs `student` in and opens a tab of the day section. */
export async function openDayTab(device, student, tabLabel) {
  await device.signIn(student);
  await device.selectTarget('일과');
  if (tabLabel) await device.selectTarget(tabLabel);
}

/** Pushes `changes` for each built-in item that `isEdited`, as the center's teacher. */
export function editBuiltInItems(api, { teacher, student }, isEdited, changes) {
  return api.pushRecords(teacher, {
    scheduleItems: BUILT_IN_ITEMS.filter(isEdited).map(item =>
      createItemRecord({ ...item, ...changes }, student.id),
    ),
  });
}

/** Signs `student` in and opens a tab of the Day Editor through the gate. */
export async function openDayEditor(device, student, tabLabel) {
  await openGuardianTool(device, student, '일과 꾸미기');
  if (tabLabel) await device.getButton(tabLabel).tap();
}
