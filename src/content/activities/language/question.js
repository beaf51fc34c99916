import { attachParticle } from '../../../domain/grammar';
import { getLexeme } from '../../lexicon';
import {
  createPairVisual,
  createPictureLayer,
  createShapeLayer,
  createVisual,
  PALETTE,
} from '../../visuals';
import { parseLexemes } from '../concepts';
import { defineSituationActivity } from '../kinds';
import {
  createCaptionedOption,
  createChoices,
  createNounChoices,
  dealVariants,
  pickFromOtherSettings,
  shuffleOthers,
} from '../options';

const ACTORS = parseLexemes('rabbit monkey penguin cat pig squirrel chick');
const LOCATIONS = parseLexemes('house school sea mountain campsite');
const ACTIONS = Object.entries({
  apple: '먹어요',
  banana: '먹어요',
  carrot: '먹어요',
  ice_cream: '먹어요',
  milk: '마셔요',
  juice: '마셔요',
  book: '읽어요',
  bicycle: '타요',
  soccer_ball: '차요',
  drum: '쳐요',
  trumpet: '불어요',
  hat: '써요',
}).map(([lexemeId, predicate]) => ({ object: getLexeme(lexemeId), predicate }));

/** Per role: the question, and the nouns that can fill the role. */
const ROLES = {
  object: {
    candidates: ACTIONS.map(action => action.object),
    formatQuestion: predicate => `무엇을 ${predicate}?`,
  },
  actor: {
    candidates: ACTORS,
    formatQuestion: predicate => `누가 ${predicate}?`,
  },
  location: {
    candidates: LOCATIONS,
    formatQuestion: predicate => `어디에서 ${predicate}?`,
  },
};

/** Reasons of the same setting could explain each other's action. */
const REASONS = [
  {
    setting: 'weather',
    pictureId: 'rain',
    event: '비가 와요',
    caption: '비가 와서요',
    objectId: 'umbrella',
    action: '우산을 써요',
  },
  {
    setting: 'weather',
    pictureId: 'sun',
    event: '햇빛이 눈부셔요',
    caption: '햇빛이 눈부셔서요',
    objectId: 'sunglasses',
    action: '선글라스를 써요',
  },
  {
    setting: 'weather',
    pictureId: 'snow',
    event: '눈이 와요',
    caption: '눈이 와서요',
    objectId: 'gloves',
    action: '장갑을 껴요',
  },
  {
    setting: 'weather',
    pictureId: 'wind',
    event: '바람이 불어요',
    caption: '바람이 불어서요',
    objectId: 'kite',
    action: '연을 날려요',
  },
  {
    setting: 'health',
    pictureId: 'moon',
    event: '밤이 되었어요',
    caption: '밤이 되어서요',
    objectId: 'bed',
    action: '침대에 누워요',
  },
  {
    setting: 'health',
    pictureId: 'fever',
    event: '열이 나요',
    caption: '열이 나서요',
    objectId: 'hospital',
    action: '병원에 가요',
  },
  {
    setting: 'health',
    pictureId: 'mosquito',
    event: '모기가 들어와요',
    caption: '모기가 들어와서요',
    objectId: 'window',
    action: '창문을 닫아요',
  },
  {
    setting: 'party',
    pictureId: 'birthday',
    event: '오늘은 생일이에요',
    caption: '생일이라서요',
    objectId: 'gift',
    action: '선물을 받아요',
  },
  {
    setting: 'fire',
    pictureId: 'fire',
    event: '불이 났어요',
    caption: '불이 나서요',
    objectId: 'fire_engine',
    action: '소방차를 불러요',
  },
  {
    setting: 'baby',
    pictureId: 'baby',
    event: '아기가 배고파요',
    caption: '아기가 배고파서요',
    objectId: 'baby_bottle',
    action: '젖병을 가져와요',
  },
];

function createSceneVisual({ actor, object, location }) {
  const width = location ? 230 : 160;
  return createVisual(
    [
      createShapeLayer('rectangle', {
        x: width / 2,
        width,
        height: 100,
        radius: 12,
        fill: PALETTE.sky,
      }),
      createShapeLayer('rectangle', {
        x: width / 2,
        y: 87,
        width,
        height: 26,
        radius: 12,
        fill: PALETTE.grass,
      }),
      ...(location
        ? [createPictureLayer(location.pictureId, { x: 182, y: 46, size: 82 })]
        : []),
      createPictureLayer(object.pictureId, {
        x: location ? 30 : 40,
        y: 66,
        size: 48,
      }),
      createPictureLayer(actor.pictureId, {
        x: location ? 88 : 102,
        y: 58,
        size: 72,
      }),
    ],
    width / 100,
  );
}

function createStoryPrompt(story, question) {
  return {
    text: `${story}. ${question}`,
    cues: [{ speech: story }, { pauseMs: 500 }, { speech: question }],
  };
}

/** The scene's other nouns lead the distractors, so that only the question word tells them apart. */
function createRoleLevel(description, roles, hasLocation) {
  return {
    description,
    allowsPhotos: false,
    listTargets: ({ random }) => dealVariants(ACTIONS, roles, random),
    createQuestion([{ object, predicate }, role], { random }) {
      const scene = {
        actor: random.pickOne(ACTORS),
        object,
        location: hasLocation ? random.pickOne(LOCATIONS) : null,
      };
      const answer = scene[role];
      const phrases = [
        attachParticle(scene.actor.lemma, '이/가'),
        scene.location && `${scene.location.lemma}에서`,
        attachParticle(object.lemma, '을/를'),
        predicate,
      ];
      return {
        key: `${role}:${scene.actor.id}:${object.id}`,
        sample: createSceneVisual(scene),
        ...createStoryPrompt(
          phrases.filter(Boolean).join(' '),
          ROLES[role].formatQuestion(predicate),
        ),
        ...createNounChoices(answer, [
          ...shuffleOthers(
            Object.values(scene).filter(Boolean),
            answer,
            random,
          ),
          ...shuffleOthers(ROLES[role].candidates, answer, random),
        ]),
      };
    },
  };
}

function createReasonQuestion(reason, { random }) {
  const actor = random.pickOne(ACTORS);
  return {
    sample: createSceneVisual({ actor, object: getLexeme(reason.objectId) }),
    ...createStoryPrompt(
      `${reason.event}. ${attachParticle(actor.lemma, '이/가')} ${reason.action}`,
      `왜 ${reason.action}?`,
    ),
    answerText: reason.caption,
    ...createChoices(
      reason,
      pickFromOtherSettings(REASONS, reason, random),
      createCaptionedOption,
    ),
  };
}

export default defineSituationActivity({
  id: 'language-question',
  area: 'language',
  title: '듣고 대답해요',
  cover: createPairVisual('raising_hand', 'light_bulb'),
  guide: {
    goal: '무엇, 누구, 어디, 왜를 구별해 듣고 그림으로 대답해요.',
    script: [
      '이야기와 질문을 끝까지 함께 듣고 기다려요.',
      '묻는 말(무엇, 누가, 어디, 왜)에 힘을 주어 다시 물어봐요.',
    ],
    fading:
      '“누구는 사람이나 동물이야” 하고 뜻을 알려 주다가, 묻는 말만 강조하고, 나중에는 한 번만 물어요.',
    followUp:
      '가족사진을 보며 “누구야?”, “어디야?” 하고 물어봐요. 가리키기나 의사소통판으로 답해도 좋아요.',
  },
  levels: [
    createRoleLevel('‘무엇’을 묻는 말에 답해요.', ['object'], false),
    createRoleLevel('‘누구’를 묻는 말에 답해요.', ['actor'], false),
    createRoleLevel('‘어디’를 묻는 말에 답해요.', ['location'], true),
    createRoleLevel(
      '무엇, 누구, 어디를 섞어 묻는 말에 답해요.',
      Object.keys(ROLES),
      true,
    ),
    {
      description: '두 문장을 듣고 ‘왜’에 답해요.',
      allowsPhotos: false,
      listTargets: () => REASONS,
      createQuestion: createReasonQuestion,
    },
  ],
});
