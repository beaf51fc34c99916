import {
  selectAccount,
  selectStudents,
  signInWithCode,
  signInWithToken,
  signOut,
  startApp,
} from '../../src/state/account';
import { saveRecords, selectRecords } from '../../src/state/records';
import { selectSyncStatus } from '../../src/state/sync';
import { createFakeDatabase } from '../fakes/database';
import { createFakeServer } from '../fakes/server';
import { listAppFiles, saveScene } from '../support/mediaFixtures';
import {
  createAssignmentChange,
  createSentenceChange,
} from '../support/recordFactories';
import { launchApp, launchSignedInApp } from '../support/testApp';

let server;
let student;

beforeEach(() => {
  server = createFakeServer();
  student = server.addStudent({ mediaConsent: true });
});

describe('sign-in', () => {
  it('starts signed out on a new device', async () => {
    const app = await launchApp({ server });

    expect(app.select(selectAccount)).toEqual({
      status: 'signedOut',
      profile: null,
      needsSignIn: false,
    });
  });

  it("has the plan as soon as it is signed in, without the student's history", async () => {
    const { type, record } = createAssignmentChange(student.id);
    server.addRecord(type, record);
    server.interceptRequest = (request, respond) =>
      request.query.scope === 'history' ? new Promise(() => {}) : respond();
    const app = await launchApp({ server });

    await app.dispatch(signInWithCode(student.code));

    expect(app.select(selectRecords, 'assignments')).toHaveLength(1);
    expect(app.services.sync.hasPulledHistory(student.id)).toBe(false);
  });

  it('succeeds when the first pull fails', async () => {
    server.interceptRequest = (request, respond) =>
      request.path === '/sync' ? { status: 503 } : respond();
    const app = await launchApp({ server });

    await app.dispatch(signInWithCode(student.code));

    expect(app.select(selectAccount).status).toBe('signedIn');
    expect(app.select(selectSyncStatus).hasPulled).toBe(false);
  });

  it('accepts a code typed with spaces', async () => {
    const app = await launchApp({ server });

    await app.dispatch(signInWithCode(' 1000 0001 '));

    expect(app.select(selectAccount).profile.displayLabel).toBe('파란 고래');
  });

  it("loads a teacher's students from a web sign-in token", async () => {
    const token = server.issueToken(server.addTeacher([student]));
    const app = await launchApp({ server });

    await app.dispatch(signInWithToken(token));

    expect(app.select(selectAccount).profile.role).toBe('teacher');
    expect(app.select(selectStudents)).toEqual([student.profile]);
  });

  it.each([
    ['an unknown code', { status: 404 }, { kind: 'notFound' }],
    ['a server error', { status: 502 }, { kind: 'network' }],
    [
      "a captive portal's page",
      { status: 200, data: '<html>' },
      { kind: 'network' },
    ],
    [
      'a rate limit',
      { status: 429, headers: { 'retry-after': '90' } },
      { kind: 'rateLimited', retryAfterSeconds: 90 },
    ],
  ])('rejects with a typed error on %s', async (_, response, expected) => {
    server.interceptRequest = () => response;
    const app = await launchApp({ server });

    await expect(
      app.dispatch(signInWithCode(student.code)),
    ).rejects.toMatchObject(expected);
  });

  it('uses a renewed token after a relaunch', async () => {
    const app = await launchSignedInApp(server, student);
    const [firstToken] = student.tokens;
    student.isTokenExpiring = true;
    await app.sync();
    student.tokens.delete(firstToken);

    const relaunched = await app.relaunch();
    await relaunched.sync();

    expect(relaunched.select(selectAccount).needsSignIn).toBe(false);
  });
});

describe('sign-out', () => {
  it("deletes the profile's records, files and token, also offline", async () => {
    const app = await launchSignedInApp(server, student);
    app.device.network.setConnected(false);
    await saveScene(app, student.id);

    await app.dispatch(signOut());

    expect(app.device.database.queryRows('SELECT * FROM records')).toEqual([]);
    expect(listAppFiles(app)).toEqual([]);
    expect([...app.device.keychain.secrets.keys()]).toEqual(['dataKey']);
    expect((await app.relaunch()).select(selectAccount).status).toBe(
      'signedOut',
    );
  });

  it('revokes the token on the server', async () => {
    const app = await launchSignedInApp(server, student);

    await app.dispatch(signOut());
    await app.relaunch();

    expect(student.tokens.size).toBe(0);
  });

  it('does not store a page that arrives afterwards', async () => {
    const app = await launchSignedInApp(server, student);
    const { type, record } = createSentenceChange(student.id);
    server.addRecord(type, record);
    server.interceptRequest = async (request, respond) => {
      const response = respond();
      if (request.path === '/sync') await app.dispatch(signOut());
      return response;
    };

    await app.sync();

    expect(app.device.database.queryRows('SELECT * FROM records')).toEqual([]);
  });

  it('stays signed in when the deletion fails', async () => {
    const app = await launchSignedInApp(server, student);
    app.device.database.isFull = true;

    await expect(app.dispatch(signOut())).rejects.toThrow('disk is full');

    expect(app.select(selectAccount).status).toBe('signedIn');
  });
});

describe('the data key', () => {
  it('is not replaced while the keychain fails, and the launch can be retried', async () => {
    const app = await launchSignedInApp(server, student);
    app.device.network.setConnected(false);
    await app.dispatch(saveRecords([createSentenceChange(student.id)]));
    app.device.keychain.failureCount = 2;
    const relaunched = await app.relaunch();
    const firstStatus = relaunched.select(selectAccount).status;

    await relaunched.dispatch(startApp());

    expect(firstStatus).toBe('failed');
    expect(relaunched.select(selectRecords, 'sentences')).toHaveLength(1);
  });

  it('is replaced, and the token deleted, after a reinstall', async () => {
    const { device, stop } = await launchSignedInApp(server, student);
    const oldKey = device.keychain.secrets.get('dataKey');
    stop();

    await launchApp({ device: { ...device, database: createFakeDatabase() } });

    expect(device.keychain.secrets.get('dataKey')).not.toBe(oldKey);
    expect(device.keychain.secrets.has('token')).toBe(false);
  });

  it('leads to a clean sign-in when it is lost', async () => {
    const app = await launchSignedInApp(server, student);
    app.device.keychain.secrets.clear();

    const relaunched = await app.relaunch();

    expect(relaunched.select(selectAccount).status).toBe('signedOut');
    expect(app.device.database.queryRows('SELECT * FROM records')).toEqual([]);
  });
});
