import addFormats from 'ajv-formats';
import Ajv from 'ajv/dist/2020';
import dayjs from 'dayjs';
import openapi from '../../server/openapi.json';
import { createChosenTileRecords } from '../../src/domain/lowTechBoard';
import { createCustomTemplate } from '../../src/domain/tileDrafts';
import { setActiveStudent } from '../../src/state/account';
import { updateProgress } from '../../src/state/levels';
import {
  saveAssignments,
  saveCustomActivity,
  selectPlannedAssignments,
} from '../../src/state/planning';
import { saveRecords } from '../../src/state/records';
import { openRun } from '../../src/state/runs';
import { saveScene } from '../../src/state/scenes';
import { setAdultPair, setStepDone } from '../../src/state/schedule';
import { saveSentence } from '../../src/state/sentences';
import { startSession } from '../../src/state/sessions';
import { saveTile } from '../../src/state/tiles';
import { createFakeServer } from '../fakes/server';
import { launchSignedInApp } from '../support/testApp';

const ACTIVITY = { id: 'visual-same-picture', level: 1, isScored: true };
const date = dayjs().format('YYYY-MM-DD');

const validateBatch = addFormats(new Ajv({ strict: false }))
  .addSchema(openapi, 'openapi')
  .getSchema('openapi#/components/schemas/RecordBatch');

const THUNK_FACTORIES = {
  'a pin of the starting level': studentId =>
    updateProgress(studentId, ACTIVITY, { isPinned: true }),
  'a run': () => openRun({ activity: ACTIVITY }),
  'a session': startSession,
  'a sentence': () => saveSentence({ tileIds: ['water'], text: '물이에요.' }),
  'an assignment': studentId => (dispatch, getState) =>
    dispatch(
      saveAssignments(
        selectPlannedAssignments(getState(), {
          studentIds: [studentId],
          dates: [date],
          items: [{ activityId: ACTIVITY.id, isHomework: true }],
        }),
      ),
    ),
  'a custom activity': studentId =>
    saveCustomActivity(undefined, {
      title: '과일',
      kind: 'listen',
      lexemeIds: ['apple', 'banana'],
      guideText: '',
      studentIds: [studentId],
    }),
  'an added word': studentId => {
    const template = createCustomTemplate();
    const fields = { word: '이모', imageRef: 'picture:woman' };
    return saveTile(studentId, template, { ...template.defaults, ...fields });
  },
  'a printed board': studentId =>
    saveRecords(
      createChosenTileRecords(
        [],
        [{ id: 'word:apple', label: '사과' }],
        studentId,
      ).map(record => ({ type: 'boardTiles', record })),
    ),
  'a scene': studentId =>
    saveScene(
      studentId,
      {
        title: '부엌',
        photoRef: 'media:6f1c1f0e-8a52-4c0b-9d57-3b1f6a2e7c11',
        aspectRatio: 1.5,
        rotation: 90,
        hotspots: [{ word: '냉장고', x: 0.5, y: 0.5 }],
      },
      { hotspots: [] },
    ),
  'a Now/Next pair': studentId =>
    setAdultPair(studentId, [{ label: '밥', imageRef: 'picture:rice' }], date),
  'a checked step': () =>
    setStepDone({ scheduleItemId: 'breakfast', date, isDone: true }),
};

it.each(Object.entries(THUNK_FACTORIES))(
  "pushes %s in the server's format",
  async (_, createThunk) => {
    const server = createFakeServer();
    const student = server.addStudent({ mediaConsent: true });
    const app = await launchSignedInApp(server, server.addTeacher([student]));
    await app.dispatch(setActiveStudent(student.id));

    await app.dispatch(createThunk(student.id));
    await app.sync();

    const { request } = server.exchanges.find(
      ({ request: { method, path } }) => method === 'POST' && path === '/sync',
    );
    expect(validateBatch(request.body) ? [] : validateBatch.errors).toEqual([]);
  },
);
