import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeServer } from '../fakes/server';
import { createImage } from './mediaFixtures';
import { openAdultArea, pressControl, renderApp } from './renderApp';

/** Renders the tool `label` of Guardian Settings. `listChanges(studentId)` seeds the server. */
export async function renderGuardianTool(
  label,
  { settings, listChanges = () => [] } = {},
) {
  const server = createFakeServer();
  const student = server.addStudent({
    mediaConsent: true,
    consentAt: '2027-01-04T03:00:00.000Z',
    ...settings,
  });
  listChanges(student.id).forEach(({ type, record }) =>
    server.addRecord(type, record),
  );
  const app = await renderApp({ server, account: student });
  await openAdultArea();
  await pressControl(label);
  return {
    ...app,
    server,
    student,
    /** Syncs, then resolves the server's records of `type`, without tombstones. */
    async pullRecords(type) {
      await act(() => app.services.sync.syncNow());
      return server.listRecords(type).filter(record => !record.deletedAt);
    },
  };
}

export async function typeText(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

/** Picks a file with `bytes`, by default a JPEG, from the album. */
export async function pickPhoto({ photoPicker, files }, bytes) {
  const contents = bytes ?? (await createImage().jpeg().toBuffer());
  await files.writeFile(photoPicker.result.uri, contents.toString('base64'));
  await pressControl('앨범에서 고르기');
  await screen.findByRole('button', {
    name: '앨범에서 고르기',
    disabled: false,
  });
}

export const listMediaFiles = ({ files }) =>
  files.listFiles(files.directories.media);
