import {
  selectAccount,
  setActiveStudent,
  signInWithCode,
  signOut,
} from '../../src/state/account';
import { selectPreference, setPreference } from '../../src/state/preferences';
import { saveRecords, selectRecords } from '../../src/state/records';
import {
  appendSentenceTile,
  selectSentenceDraft,
} from '../../src/state/sentences';
import { selectSettings, setConsent } from '../../src/state/settings';
import { createFakeServer } from '../fakes/server';
import { listAppFiles, saveScene } from '../support/mediaFixtures';
import { createSentenceChange } from '../support/recordFactories';
import { launchSignedInApp } from '../support/testApp';

let server;
let student;

beforeEach(() => {
  server = createFakeServer();
  student = server.addStudent({ mediaConsent: true });
});

/** Resolves an app with one unsent sentence, whose token the server has revoked. */
async function launchRevokedApp() {
  const app = await launchSignedInApp(server, student);
  server.reissueCode(student);
  await app.dispatch(saveRecords([createSentenceChange(student.id)]));
  await app.sync();
  return app;
}

describe('a revoked token', () => {
  it('asks for sign-in and keeps the data', async () => {
    const app = await launchRevokedApp();

    expect(app.select(selectAccount)).toMatchObject({
      status: 'signedIn',
      needsSignIn: true,
    });
    expect(app.select(selectRecords, 'sentences')).toHaveLength(1);
  });

  it('sends the queue after a sign-in with the reissued code', async () => {
    const app = await launchRevokedApp();

    await app.dispatch(signInWithCode(student.code));
    await app.sync();

    expect(app.select(selectAccount).needsSignIn).toBe(false);
    expect(server.listRecords('sentences')).toHaveLength(1);
  });

  it("never shows or sends the records to a second profile, even the student's teacher", async () => {
    const app = await launchRevokedApp();
    await app.dispatch(setPreference('isGuideMode', true));

    await app.dispatch(signInWithCode(server.addTeacher([student]).code));
    await app.sync();

    expect(app.select(selectRecords, 'sentences', student.id)).toEqual([]);
    expect(app.select(selectPreference, 'isGuideMode')).toBeUndefined();
    expect(server.listRecords('sentences')).toEqual([]);
  });

  it("deletes the first profile's data when a second one signs in and nothing is unsent", async () => {
    const app = await launchSignedInApp(server, student);
    await saveScene(app, student.id);
    await app.sync();
    server.reissueCode(student);

    await app.dispatch(signInWithCode(server.addStudent().code));

    expect(
      app.device.database.queryRows(
        'SELECT type FROM records WHERE profile_id = ?',
        [student.id],
      ),
    ).toEqual([]);
    expect(listAppFiles(app)).toEqual([]);
  });

  it("does not show the child's sentence draft to a second profile", async () => {
    const app = await launchRevokedApp();
    app.dispatch(appendSentenceTile('water'));

    await app.dispatch(signInWithCode(server.addTeacher([student]).code));
    await app.dispatch(setActiveStudent(student.id));

    expect(app.select(selectSentenceDraft).tileIds).toEqual([]);
  });

  it('counts an unacknowledged withdrawal once when the first profile returns', async () => {
    const app = await launchSignedInApp(server, student);
    const { interceptRequest } = server;
    server.interceptRequest = (request, respond) => {
      if (request.method !== 'POST') return respond();
      server.interceptRequest = () => ({ status: 503 });
      respond();
      return { status: 503 };
    };
    await app.dispatch(setConsent(student.id, false));
    await app.sync();
    server.reissueCode(student);
    server.interceptRequest = interceptRequest;
    await app.dispatch(signInWithCode(server.addStudent().code));

    await app.dispatch(signInWithCode(student.code));
    await app.sync();

    expect(app.select(selectSettings).consentEpoch).toBe(1);
  });

  it('sends the queue when the first profile returns after a second one', async () => {
    const app = await launchRevokedApp();
    await app.dispatch(signInWithCode(server.addStudent().code));
    await app.dispatch(signOut());

    await app.dispatch(signInWithCode(student.code));
    await app.sync();

    expect(server.listRecords('sentences')).toHaveLength(1);
  });
});
