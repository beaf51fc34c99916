import { attachCopula } from '../../../domain/grammar';
import { getLexeme } from '../../lexicon';
import { createPairVisual } from '../../visuals';
import { defineListenActivity } from '../kinds';
import {
  createCaptionedOption,
  createChoices,
  createNounChoices,
  pickFromOtherSettings,
  shuffleOthers,
} from '../options';
import { createSoundPrompt } from './soundQuestion';

const TEXT = '무슨 소리일까요?';

const SOURCES = [
  {
    setting: 'home',
    lexemeId: 'telephone',
    soundId: 'telephone',
    word: '따르릉',
  },
  {
    setting: 'home',
    lexemeId: 'faucet',
    soundId: 'running_water',
    word: '쏴아',
  },
  { setting: 'home', lexemeId: 'camera', soundId: 'camera', word: '찰칵' },
  {
    setting: 'home',
    lexemeId: 'baby',
    soundId: 'baby_crying',
    word: '응애응애',
  },
  {
    setting: 'home',
    lexemeId: 'computer',
    soundId: 'keyboard',
    word: '타닥타닥',
  },
  {
    setting: 'travel',
    lexemeId: 'car',
    soundId: 'car',
    word: '부릉부릉, 빵빵',
  },
  { setting: 'travel', lexemeId: 'train', soundId: 'train', word: '칙칙폭폭' },
  {
    setting: 'travel',
    lexemeId: 'airplane',
    soundId: 'airplane',
    word: '슈웅',
  },
  {
    setting: 'travel',
    lexemeId: 'helicopter',
    soundId: 'helicopter',
    word: '두두두두',
  },
  { setting: 'travel', lexemeId: 'ship', soundId: 'ship', word: '부우웅' },
  { setting: 'music', lexemeId: 'piano', soundId: 'piano', word: '딩동댕' },
  { setting: 'music', lexemeId: 'guitar', soundId: 'guitar', word: '디리링' },
  { setting: 'music', lexemeId: 'trumpet', soundId: 'trumpet', word: '빰빠밤' },
  { setting: 'music', lexemeId: 'drum', soundId: 'drum', word: '둥둥' },
  { setting: 'music', lexemeId: 'maracas', soundId: 'maracas', word: '착착착' },
];

const LOCATIONS = {
  sea: '바다',
  road: '찻길',
  train_station: '기차역',
  cloud: '하늘',
  mountain: '산',
  bathtub: '욕실',
  bed: '침실',
};

/** `alsoPlausible` lists the other locations where the sound could be heard. They are never distractors. */
const LOCATED_SOUNDS = [
  {
    soundId: 'waves',
    name: '파도',
    location: 'sea',
    alsoPlausible: ['bathtub'],
  },
  {
    soundId: 'ship',
    name: '배',
    location: 'sea',
    alsoPlausible: ['train_station'],
  },
  { soundId: 'car', name: '자동차', location: 'road', alsoPlausible: [] },
  {
    soundId: 'motorcycle',
    name: '오토바이',
    location: 'road',
    alsoPlausible: [],
  },
  {
    soundId: 'bus',
    name: '버스',
    location: 'road',
    alsoPlausible: ['train_station'],
  },
  {
    soundId: 'train',
    name: '기차',
    location: 'train_station',
    alsoPlausible: ['road'],
  },
  { soundId: 'airplane', name: '비행기', location: 'cloud', alsoPlausible: [] },
  {
    soundId: 'helicopter',
    name: '헬리콥터',
    location: 'cloud',
    alsoPlausible: ['mountain'],
  },
  {
    soundId: 'forest_birds',
    name: '산새',
    location: 'mountain',
    alsoPlausible: ['cloud', 'sea'],
  },
  {
    soundId: 'running_water',
    name: '수돗물',
    location: 'bathtub',
    alsoPlausible: ['sea', 'mountain'],
  },
];

/** Responses that share a setting could follow each other's sound. */
const RESPONSES = [
  {
    setting: 'social',
    soundId: 'telephone',
    name: '전화',
    pictureId: 'verb_call',
    caption: '전화를 받아요',
  },
  {
    setting: 'social',
    soundId: 'piano',
    name: '피아노',
    pictureId: 'verb_sing',
    caption: '노래를 불러요',
  },
  {
    setting: 'social',
    soundId: 'applause',
    name: '박수',
    pictureId: 'verb_clap',
    caption: '같이 박수를 쳐요',
  },
  {
    setting: 'social',
    soundId: 'camera',
    name: '카메라',
    pictureId: 'verb_laugh',
    caption: '활짝 웃어요',
  },
  {
    setting: 'social',
    soundId: 'baby_crying',
    name: '아기 우는',
    pictureId: 'baby_bottle',
    caption: '우유를 줘요',
  },
  {
    setting: 'water',
    soundId: 'running_water',
    name: '수돗물',
    pictureId: 'verb_wash',
    caption: '손을 씻어요',
  },
  {
    setting: 'water',
    soundId: 'rain',
    name: '비 오는',
    pictureId: 'umbrella',
    caption: '우산을 써요',
  },
  {
    setting: 'water',
    soundId: 'cough',
    name: '기침',
    pictureId: 'mask',
    caption: '마스크를 써요',
  },
  {
    setting: 'morning',
    soundId: 'rooster',
    name: '아침에 닭이 우는',
    pictureId: 'verb_wake_up',
    caption: '일어나요',
  },
  {
    setting: 'chores',
    soundId: 'vacuum_cleaner',
    name: '청소기',
    pictureId: 'verb_clean',
    caption: '청소를 해요',
  },
];

function pickFromSameSetting(sources, answer, random) {
  return shuffleOthers(
    sources.filter(source => source.setting === answer.setting),
    answer,
    random,
  );
}

function createSourceLevel(
  description,
  pickDistractors,
  formatText = () => TEXT,
) {
  return {
    description,
    listTargets: () => SOURCES,
    createQuestion(source, { random }) {
      const lexeme = getLexeme(source.lexemeId);
      const distractors = pickDistractors(SOURCES, source, random).map(other =>
        getLexeme(other.lexemeId),
      );
      return {
        ...createSoundPrompt(
          formatText(lexeme),
          [source.soundId],
          `${source.word}. ${formatText(lexeme)}`,
        ),
        ...createNounChoices(lexeme, distractors),
      };
    },
  };
}

function createLocationQuestion(
  { soundId, name, location, alsoPlausible },
  { random },
) {
  const text = '어디에서 나는 소리일까요?';
  const candidates = Object.keys(LOCATIONS).filter(
    other => !alsoPlausible.includes(other),
  );
  return {
    key: soundId,
    ...createSoundPrompt(text, [soundId], `${name} 소리예요. ${text}`),
    answerText: attachCopula(LOCATIONS[location]),
    ...createChoices(
      location,
      shuffleOthers(candidates, location, random),
      pictureId =>
        createCaptionedOption({ pictureId, caption: LOCATIONS[pictureId] }),
    ),
  };
}

function createResponseQuestion(response, { random }) {
  const text = '이 소리가 나면 무엇을 할까요?';
  return {
    ...createSoundPrompt(
      text,
      [response.soundId],
      `${response.name} 소리예요. 무엇을 할까요?`,
    ),
    answerText: response.caption,
    ...createChoices(
      response,
      pickFromOtherSettings(RESPONSES, response, random),
      createCaptionedOption,
    ),
  };
}

export default defineListenActivity({
  id: 'auditory-daily-sound',
  area: 'auditory',
  title: '생활 소리 찾기',
  cover: createPairVisual('telephone', 'musical_note'),
  isPrintable: false,
  guide: {
    goal: '생활 속 소리가 무엇인지, 어디서 나는지, 그다음에 무엇을 하는지 알아요.',
    script: [
      '“무슨 소리가 날까?” 하고 함께 조용히 들어요.',
      '그 소리를 들었던 때를 짧게 떠올려 주세요.',
    ],
    fading:
      '물건을 쓰는 몸짓을 보여 주다가 소리만 들려줘요. 싫어하는 소리는 음량을 낮추고, 억지로 듣게 하지 않아요.',
    followUp: '집에서 전화나 물소리가 나면 소리 나는 곳으로 함께 가 봐요.',
  },
  levels: [
    createSourceLevel(
      '이름과 소리를 함께 듣고 찾아요.',
      pickFromOtherSettings,
      lexeme => `${lexeme.lemma} 소리예요. 찾아볼까요?`,
    ),
    createSourceLevel(
      '소리만 듣고 전혀 다른 것들 사이에서 찾아요.',
      pickFromOtherSettings,
    ),
    createSourceLevel('집, 탈것, 악기끼리 소리를 가려요.', pickFromSameSetting),
    {
      description: '소리가 나는 장소를 찾아요.',
      listTargets: () => LOCATED_SOUNDS,
      createQuestion: createLocationQuestion,
    },
    {
      description: '소리를 듣고 그다음에 할 일을 찾아요.',
      listTargets: () => RESPONSES,
      createQuestion: createResponseQuestion,
    },
  ],
});
