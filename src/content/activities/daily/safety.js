import { attachCopula } from '../../../domain/grammar';
import { getLexeme } from '../../lexicon';
import { createPairVisual, createPictureVisual } from '../../visuals';
import { defineSituationActivity } from '../kinds';
import { createNounChoices, shuffleOthers } from '../options';
import { createPictureOption, createWordOption } from '../playOptions';
import { createSituationScene } from '../situationScene';

const HAZARDS = {
  kettle: 'hot',
  pot: 'hot',
  fire: 'hot',
  candle: 'hot',
  stew: 'hot',
  frying_pan: 'hot',
  knife: 'sharp',
  scissors: 'sharp',
  cactus: 'sharp',
  screwdriver: 'sharp',
};
const HAZARD_WORDS = { hot: '뜨거워서', sharp: '뾰족하고 날카로워서' };
const HARMLESS_IDS = [
  'teddy_bear',
  'socks',
  'banana',
  'balloon',
  'hat',
  'scarf',
  'soccer_ball',
  'gloves',
];

const SAFE_RESPONSES = {
  scene_wait_at_curb: '멈춰서 기다려요',
  scene_raise_hand: '손을 들고 건너요',
  scene_look_both_ways: '왼쪽 오른쪽을 살펴요',
  scene_hold_hands: '어른 손을 잡아요',
  scene_seat_belt: '안전띠를 매요',
  scene_helmet: '안전모를 써요',
  scene_life_vest: '구명조끼를 입어요',
  scene_handrail: '손잡이를 잡아요',
  scene_cover_nose: '코와 입을 막아요',
  core_wait: '차례를 기다려요',
  verb_press: '비상 버튼을 눌러요',
  verb_exit: '밖으로 나가요',
  scene_tell_adult: '믿는 어른에게 말해요',
  safety_dont_touch: '“싫어요” 하고 말해요',
  scene_shout_fire: '“불이야” 하고 알려요',
  safety_call_119: '일일구에 전화해요',
  core_no: '“안 가요” 하고 말해요',
};
/** Distractors are neutral. A dangerous act is never pictured, since a child may copy it. */
const NEUTRAL_ACTIONS = {
  verb_sing: '노래해요',
  verb_draw: '그림을 그려요',
  verb_eat: '밥을 먹어요',
  verb_read: '책을 읽어요',
  verb_brush_teeth: '이를 닦아요',
  verb_stack: '블록을 쌓아요',
};

/** Picture of the place, its name, the helper and the helper's name. */
const HELPERS = [
  ['road', '거리에서', 'police_officer', '경찰관'],
  ['park', '공원에서', 'police_officer', '경찰관'],
  ['supermarket', '마트에서', 'shop_clerk', '이름표를 단 직원'],
  ['department_store', '백화점에서', 'shop_clerk', '이름표를 단 직원'],
  ['ferris_wheel', '놀이공원에서', 'shop_clerk', '이름표를 단 직원'],
  ['zoo', '동물원에서', 'shop_clerk', '이름표를 단 직원'],
  ['train_station', '기차역에서', 'police_officer', '경찰관'],
  ['school', '학교에서', 'person_teacher', '선생님'],
  ['kindergarten', '유치원에서', 'person_teacher', '선생님'],
  ['hospital', '병원에서', 'nurse', '간호사'],
];
const NON_HELPER_IDS = [
  'baby',
  'person_younger_sibling',
  'dog',
  'teddy_bear',
  'cat',
  'snowman',
];

/** Each row is the safe response, the situation and its picture. `irrelevantIds` are responses that fit only their own rows. */
function createResponseLevel(description, situations, irrelevantIds = []) {
  return {
    description,
    allowsPhotos: false,
    listTargets: () => situations,
    createQuestion: ([responseId, situation, pictureId], { random }) => ({
      key: situation,
      text: `${situation}. 어떻게 할까요?`,
      sample: createPictureVisual(pictureId),
      answer: createPictureOption(responseId, SAFE_RESPONSES[responseId]),
      answerText: SAFE_RESPONSES[responseId],
      distractors: [
        ...shuffleOthers(irrelevantIds, responseId, random).map(id =>
          createPictureOption(id, SAFE_RESPONSES[id]),
        ),
        ...random
          .shuffle(Object.entries(NEUTRAL_ACTIONS))
          .map(([id, label]) => createPictureOption(id, label)),
      ],
    }),
  };
}

export default defineSituationActivity({
  id: 'daily-safety',
  area: 'daily',
  title: '안전하게 해요',
  cover: createPairVisual('scene_raise_hand', 'signal_green'),
  guide: {
    goal: '위험을 알아보고 안전한 행동을 골라요. 위험한 행동은 그림으로 보여 주지 않아요.',
    script: [
      '겁주지 않는 차분한 목소리로 함께 듣고 기다려요.',
      '그림을 가리키며 어떤 상황인지 짧게 다시 말해 주세요.',
    ],
    fading:
      '안전한 행동을 몸으로 함께 해 보다가, 상황만 말해 주고, 나중에는 기다리기만 해요.',
    followUp:
      '그림을 잘 골라도 실제로는 꼭 어른이 함께해야 해요. 횡단보도에서 멈추기와 안전 카드 보여 주기를 연습해요.',
  },
  levels: [
    {
      description: '뜨겁거나 날카로워서 조심할 물건을 찾아요.',
      allowsPhotos: false,
      listTargets: () => Object.keys(HAZARDS),
      createQuestion(hazardId, { random }) {
        const hazard = getLexeme(hazardId);
        return {
          text: `${HAZARD_WORDS[HAZARDS[hazardId]]} 조심할 것은 무엇일까요?`,
          sample: createPictureVisual('warning'),
          ...createNounChoices(
            hazard,
            random.shuffle(HARMLESS_IDS).map(getLexeme),
          ),
          answerText: `${attachCopula(hazard.lemma)}. 조심해요`,
        };
      },
    },
    createResponseLevel('길을 안전하게 건너는 방법을 골라요.', [
      ['scene_wait_at_curb', '신호등이 빨간불이에요', 'signal_red'],
      ['scene_wait_at_curb', '차가 오고 있어요', 'car'],
      ['scene_wait_at_curb', '공이 찻길로 굴러갔어요', 'soccer_ball'],
      ['scene_wait_at_curb', '건너려는데 구급차가 지나가요', 'ambulance'],
      ['scene_raise_hand', '초록불이고 차가 모두 멈췄어요', 'signal_green'],
      ['scene_raise_hand', '버스가 멈추고 초록불이 켜졌어요', 'signal_green'],
      ['scene_look_both_ways', '길을 건너기 전이에요', 'road'],
      ['scene_look_both_ways', '골목에서 오토바이 소리가 나요', 'motorcycle'],
      ['scene_hold_hands', '차가 많은 주차장을 걸어요', 'taxi'],
      ['scene_hold_hands', '큰 트럭이 다니는 길을 걸어요', 'truck'],
    ]),
    createResponseLevel(
      '탈것과 엘리베이터를 안전하게 타는 방법을 골라요.',
      [
        ['scene_seat_belt', '자동차에 탔어요. 곧 출발해요', 'car'],
        ['scene_seat_belt', '학교 버스에 탔어요. 곧 출발해요', 'bus'],
        ['scene_seat_belt', '택시에 탔어요. 곧 출발해요', 'taxi'],
        ['scene_helmet', '자전거를 타려고 해요', 'bicycle'],
        ['scene_helmet', '킥보드를 타려고 해요', 'kick_scooter'],
        ['scene_life_vest', '배를 타려고 해요', 'sailboat'],
        ['scene_handrail', '지하철에 서 있는데 흔들려요', 'subway'],
        ['scene_handrail', '버스에 서서 가요', 'bus'],
        ['core_wait', '엘리베이터에서 사람들이 내려요', 'sign_elevator'],
        ['verb_press', '엘리베이터가 멈추고 문이 안 열려요', 'sign_elevator'],
      ],
      ['scene_helmet', 'scene_life_vest'],
    ),
    {
      description: '길을 잃었을 때 도와줄 사람을 찾아요.',
      allowsPhotos: false,
      listTargets: () => HELPERS,
      createQuestion: ([placeId, place, helperId, helperName], { random }) => ({
        key: placeId,
        text: `${place} 길을 잃었어요. 누구에게 도와 달라고 할까요?`,
        sample: createSituationScene('face_boy_scared', placeId),
        answer: createPictureOption(helperId, helperName),
        answerText: `${helperName}에게 도와 달라고 해요`,
        distractors: random
          .shuffle(NON_HELPER_IDS)
          .map(id => createWordOption(id)),
      }),
    },
    createResponseLevel('내 몸을 지키고 불이 났을 때 피하는 방법을 골라요.', [
      ['safety_dont_touch', '누가 내 몸을 만지려고 해요', 'face_boy_scared'],
      [
        'safety_dont_touch',
        '안기기 싫은데 누가 안으려고 해요',
        'face_boy_angry',
      ],
      ['core_no', '모르는 사람이 사탕을 주며 같이 가자고 해요', 'candy'],
      ['core_no', '모르는 사람이 차에 타라고 해요', 'car'],
      ['scene_tell_adult', '누가 내 몸을 만지고 비밀로 하래요', 'face_boy_sad'],
      ['scene_tell_adult', '누가 나를 때렸어요', 'verb_cry'],
      ['scene_shout_fire', '냄비에 불이 붙은 것을 봤어요', 'scene_burning_pot'],
      ['scene_cover_nose', '불이 나서 연기가 많아요', 'fire'],
      ['verb_exit', '집에 불이 났어요', 'safety_fire'],
      [
        'safety_call_119',
        '불을 피해 나왔어요. 소방차가 필요해요',
        'fire_engine',
      ],
    ]),
  ],
});
