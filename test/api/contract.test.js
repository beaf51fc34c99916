import addFormats from 'ajv-formats';
import Ajv from 'ajv/dist/2020';
import openapi from '../../server/openapi.json';
import { RECORD_TYPES } from '../../src/domain/recordTypes';
import {
  signInWithCode,
  signInWithToken,
  signOut,
} from '../../src/state/account';
import { deleteRecords, saveRecords } from '../../src/state/records';
import { setConsent, updateSettings } from '../../src/state/settings';
import { createFakeServer } from '../fakes/server';
import { saveScene } from '../support/mediaFixtures';
import {
  createAssignmentChange,
  createSentenceChange,
  createSessionChange,
  createTrialChange,
} from '../support/recordFactories';
import { launchApp, launchSignedInApp } from '../support/testApp';

const ajv = addFormats(new Ajv({ strict: false }));
ajv.addSchema(openapi, 'openapi');
const queryAjv = addFormats(new Ajv({ strict: false, coerceTypes: true }));

let exchanges;

const getPathTemplate = path => path.replace(/^\/media\/.*/, '/media/{id}');
const getOperation = ({ method, path }) =>
  openapi.paths[getPathTemplate(path)][method.toLowerCase()];

function listBodyErrors(description, body) {
  const schema = description?.content?.['application/json']?.schema;
  if (!schema) return body ? ['The operation has no JSON body.'] : [];
  return ajv.validate(`openapi${schema.$ref}`, body) ? [] : ajv.errors;
}

function listQueryErrors(request) {
  const { parameters = [] } = getOperation(request);
  const queryParameters = parameters.filter(
    parameter => parameter.in === 'query',
  );
  const schema = {
    properties: Object.fromEntries(
      queryParameters.map(({ name, schema: value }) => [name, value]),
    ),
    required: queryParameters
      .filter(({ required }) => required)
      .map(({ name }) => name),
    additionalProperties: false,
  };
  return queryAjv.validate(schema, { ...request.query }) ? [] : queryAjv.errors;
}

/** Makes the app send every kind of request that it has. */
beforeAll(async () => {
  const server = createFakeServer();
  const student = server.addStudent();
  const teacher = server.addTeacher([]);
  const teacherApp = await launchApp({ server });
  await teacherApp.dispatch(signInWithCode('00000000')).catch(() => {});
  await teacherApp.dispatch(signInWithToken(server.issueToken(teacher)));
  teacher.studentIds.push(student.id);
  await teacherApp.sync();
  await teacherApp.dispatch(
    saveRecords([
      createAssignmentChange(student.id),
      createSessionChange(student.id, { teacherId: teacher.id }),
    ]),
  );

  const app = await launchSignedInApp(server, student);
  await app.dispatch(updateSettings(student.id, { choiceCount: 4 }));
  await app.dispatch(setConsent(student.id, true));
  await app.dispatch(
    saveRecords([
      createTrialChange(student.id),
      createSentenceChange(student.id),
    ]),
  );
  const { photoRef, scene } = await saveScene(app, student.id);
  await app.sync();
  await teacherApp.sync();
  await app.dispatch(
    deleteRecords([{ type: 'scenes', studentId: student.id, id: scene.id }]),
  );
  await app.services.media.remove(student.id, photoRef);
  await app.sync();
  await app.dispatch(signOut());
  await teacherApp.sync();
  ({ exchanges } = server);
});

describe('the contract with server/openapi.json', () => {
  it('is checked for every operation that the app uses', () => {
    const routes = exchanges.map(
      ({ request }) => `${request.method} ${getPathTemplate(request.path)}`,
    );

    expect([...new Set(routes)].sort()).toEqual([
      'DELETE /media/{id}',
      'GET /auth/profile',
      'GET /media/{id}',
      'GET /sync',
      'POST /auth/code',
      'POST /auth/sign-out',
      'POST /sync',
      'PUT /media/{id}',
    ]);
  });

  it('has the same record types as the app', () => {
    const serverTypes = Object.keys(
      openapi.components.schemas.RecordBatch.properties,
    );

    expect(serverTypes.sort()).toEqual([...RECORD_TYPES].sort());
  });

  it("accepts the app's query parameters", () => {
    expect(
      exchanges.flatMap(({ request }) => listQueryErrors(request)),
    ).toEqual([]);
  });

  it("accepts the app's request bodies", () => {
    const errors = exchanges.flatMap(({ request }) =>
      listBodyErrors(getOperation(request).requestBody, request.body),
    );

    expect(errors).toEqual([]);
  });

  it("accepts the fake server's responses", () => {
    const errors = exchanges.flatMap(({ request, response }) => {
      const { responses } = getOperation(request);
      return listBodyErrors(
        responses[response.status] ?? responses.default,
        response.data,
      );
    });

    expect(errors).toEqual([]);
  });

  it('refuses a trial with an unknown outcome', () => {
    const { requestBody } = openapi.paths['/sync'].post;
    const [{ request }] = exchanges.filter(
      exchange => exchange.request.body?.trials,
    );

    const errors = listBodyErrors(requestBody, {
      trials: [{ ...request.body.trials[0], outcome: 'correct' }],
    });

    expect(errors).not.toEqual([]);
  });
});
