import {
  createPairVisual,
  createPictureLayer,
  createPictureVisual,
  createVisual,
} from '../../visuals';
import { defineListenActivity } from '../kinds';
import { createOption } from '../options';

/** Each sign's name and purpose, and the signs that could also serve that purpose. */
const SIGNS = {
  restroom: ['화장실', '쉬가 마려워요'],
  // An elevator is unsafe in a fire, so it is never offered.
  exit: [
    '비상구',
    '불이 나서 밖으로 나가요',
    ['stairs', 'crosswalk', 'elevator'],
  ],
  crosswalk: ['횡단보도', '찻길을 건너요', ['stairs']],
  elevator: ['엘리베이터', '버튼을 누르고 높은 층에 가요', ['stairs']],
  hospital: ['병원', '아파서 의사 선생님을 만나요', ['pharmacy']],
  pharmacy: ['약국', '약을 사요', ['hospital']],
  bus_stop: ['버스 정류장', '버스를 기다려요'],
  subway: ['지하철', '땅속으로 다니는 열차를 타요', ['stairs', 'elevator']],
  stairs: ['계단', '한 칸씩 걸어서 위층에 가요', ['elevator', 'exit']],
  restaurant: ['식당', '배가 고파서 밥을 사 먹어요'],
  trash: ['쓰레기통', '빈 과자 봉지를 버려요'],
};
const SIGN_IDS = Object.keys(SIGNS);
const VARIANT_SUFFIXES = ['_round', '_direction'];
const STREET_PICTURE_IDS = [
  'scene_street_brick',
  'scene_street_cream',
  'scene_street_violet',
];

const getSignName = signId => SIGNS[signId][0];

function createStandardVisual(signId) {
  return createPictureVisual(`sign_${signId}`);
}

function createVariantVisual(signId, random) {
  return createPictureVisual(
    `sign_${signId}${random.pickOne(VARIANT_SUFFIXES)}`,
  );
}

function createStreetVisual(signId, random) {
  return createVisual([
    createPictureLayer(random.pickOne(STREET_PICTURE_IDS), { size: 100 }),
    createPictureLayer(`sign_${signId}${random.pickOne(['', '_round'])}`, {
      y: 38,
      size: 48,
    }),
  ]);
}

function createSignLevel(
  description,
  {
    createSignVisual = createStandardVisual,
    showsSample = false,
    asksPurpose = false,
  },
) {
  return {
    description,
    allowsPhotos: false,
    listTargets: () => SIGN_IDS,
    createQuestion(signId, { random }) {
      const [name, purpose, relatedIds = []] = SIGNS[signId];
      const excludedIds = asksPurpose ? [signId, ...relatedIds] : [signId];
      const createSignOption = id =>
        createOption(
          id,
          `${getSignName(id)} 표지판`,
          createSignVisual(id, random),
        );
      return {
        text: asksPurpose
          ? `${purpose}. 어디로 갈까요?`
          : `${name} 표지판을 찾아요`,
        sample: showsSample ? createStandardVisual(signId) : null,
        requiresAudio: !showsSample,
        answer: createSignOption(signId),
        answerText: `${name} 표지판이에요`,
        distractors: random
          .shuffle(SIGN_IDS.filter(id => !excludedIds.includes(id)))
          .map(createSignOption),
      };
    },
  };
}

export default defineListenActivity({
  id: 'daily-sign',
  area: 'daily',
  title: '표지판 찾기',
  cover: createPairVisual('sign_restroom', 'sign_exit'),
  guide: {
    goal: '동네와 건물에서 자주 보는 표지판의 뜻을 알아요.',
    script: [
      '안내를 듣고 표지판을 모두 살펴볼 때까지 기다려요.',
      '그곳에서 하는 일을 몸짓으로 보여 주세요.',
    ],
    fading:
      '몸짓과 쓰임새를 함께 알려 주다가, 이름만 말하고, 나중에는 기다리기만 해요.',
    followUp:
      '마트나 지하철역에서 화장실과 비상구 표지판을 아이가 먼저 찾아보게 해요.',
  },
  levels: [
    createSignLevel('표지판을 보고 이름을 들은 뒤 같은 것을 찾아요.', {
      showsSample: true,
    }),
    createSignLevel('이름만 듣고 표지판을 찾아요.', {}),
    createSignLevel('하려는 일을 듣고 알맞은 표지판을 찾아요.', {
      asksPurpose: true,
    }),
    createSignLevel('색과 모양이 다른 표지판에서도 찾아요.', {
      createSignVisual: createVariantVisual,
    }),
    createSignLevel('거리 풍경 속에 있는 표지판을 찾아요.', {
      createSignVisual: createStreetVisual,
    }),
  ],
});
