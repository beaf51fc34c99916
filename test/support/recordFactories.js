import { randomUUID } from 'node:crypto';

/** Each factory returns a `{type, record}` change that the server accepts. */
function defineFactory(type, createFields) {
  return (studentId, fields) => ({
    type,
    record: { id: randomUUID(), studentId, ...createFields(), ...fields },
  });
}

const getTimestamp = () => new Date().toISOString();

export const createAssignmentChange = defineFactory('assignments', () => ({
  activityId: 'same_picture',
  date: getTimestamp().slice(0, 10),
  isHomework: false,
  order: 0,
  planUpdatedAt: getTimestamp(),
  status: 'pending',
  stampedAt: null,
}));

export const createTrialChange = defineFactory('trials', () => ({
  activityId: 'same_picture',
  runId: randomUUID(),
  sessionId: null,
  itemIndex: 0,
  outcome: 'independent',
  isFirstCorrect: true,
  promptLevel: 0,
  latencyMs: 1200,
  at: getTimestamp(),
  level: 1,
  choiceCount: 3,
  access: 'touch',
  supportMode: 'solo',
  errorCount: 0,
  correctIndex: 0,
  firstSelectedIndex: 0,
  isAudioMissing: false,
}));

export const createSessionChange = defineFactory('sessions', () => ({
  startedAt: getTimestamp(),
  endedAt: null,
  notes: '',
}));

export const createSentenceChange = defineFactory('sentences', () => ({
  tileIds: ['water', 'give'],
  text: '물 주세요.',
  createdAt: getTimestamp(),
}));

export const createSceneChange = defineFactory('scenes', () => ({
  title: '우리 집 부엌',
  rotation: 0,
  aspectRatio: 1.5,
  order: 0,
}));

export const createTileChange = defineFactory('boardTiles', () => ({
  boardKind: 'word',
  word: '할머니',
  imageRef: null,
  voiceRef: null,
  order: 0,
  isHidden: false,
}));
