import { createPairVisual, createPictureVisual } from '../../visuals';
import { defineMatchActivity } from '../kinds';
import { shuffleOthers } from '../options';
import { createPictureOption } from '../playOptions';

const PEOPLE = ['boy', 'girl', 'father', 'grandmother'];
/** Each emotion with its attributive form and the expressions that look most like it. */
const EMOTIONS = {
  happy: ['기쁜', ['calm', 'shy']],
  sad: ['슬픈', ['angry', 'scared']],
  angry: ['화난', ['sad', 'scared']],
  scared: ['무서워하는', ['surprised', 'sad']],
  surprised: ['놀란', ['scared', 'sleepy']],
  sleepy: ['졸린', ['calm', 'surprised']],
  calm: ['편안한', ['sleepy', 'happy']],
  shy: ['부끄러운', ['happy', 'calm']],
};
const ALL_EMOTIONS = Object.keys(EMOTIONS);
const BASIC_EMOTIONS = ALL_EMOTIONS.slice(0, 6);

/** Emotion, story and picture. */
const STORIES = [
  ['happy', '갖고 싶던 선물을 받았어요', 'gift'],
  ['happy', '좋아하는 놀이공원에 왔어요', 'ferris_wheel'],
  ['happy', '맛있는 케이크를 먹어요', 'cake'],
  ['sad', '풍선이 날아가서 눈물이 나요', 'balloon'],
  ['sad', '아끼는 인형을 잃어버렸어요', 'teddy_bear'],
  ['angry', '누가 내 블록을 일부러 무너뜨렸어요', 'block'],
  ['angry', '누가 내 로봇을 자꾸 빼앗아요', 'robot'],
  ['scared', '천둥이 쳐서 몸이 덜덜 떨려요', 'lightning'],
  ['scared', '커다란 뱀이 다가와요', 'snake'],
  ['surprised', '개구리가 갑자기 튀어나왔어요', 'frog'],
  ['sleepy', '밤이 깊어서 하품이 나요', 'moon'],
];
/** Other feelings that someone could fairly have in a story of each emotion, which are never offered. */
const PLAUSIBLE_EMOTIONS = {
  happy: ['surprised', 'calm', 'shy'],
  sad: ['angry', 'surprised', 'scared'],
  angry: ['sad', 'surprised', 'scared'],
  scared: ['surprised', 'sad'],
  surprised: ['scared', 'happy'],
  sleepy: ['calm'],
};

const getFaceId = (person, emotion) => `face_${person}_${emotion}`;
const formatFaceName = emotion => `${EMOTIONS[emotion][0]} 얼굴`;

function listFaces(emotions) {
  return PEOPLE.flatMap(person =>
    emotions.map(emotion => ({ person, emotion })),
  );
}

/** All choices show `person`, so that only the expression tells them apart. */
function createFaceChoices(person, emotion, otherEmotions) {
  const createFaceOption = name =>
    createPictureOption(getFaceId(person, name), formatFaceName(name));
  return {
    answer: createFaceOption(emotion),
    answerText: `${formatFaceName(emotion)}이에요`,
    distractors: otherEmotions.map(createFaceOption),
  };
}

/** Orders the other emotions with the look-alikes of `emotion` last, or first with `startsWithSimilar`. */
function listOtherEmotions(
  emotions,
  emotion,
  random,
  startsWithSimilar = false,
) {
  const others = shuffleOthers(emotions, emotion, random);
  const similar = others.filter(other => EMOTIONS[emotion][1].includes(other));
  const distinct = others.filter(other => !similar.includes(other));
  return startsWithSimilar
    ? [...similar, ...distinct]
    : [...distinct, ...similar];
}

function createMatchLevel(
  description,
  { emotions = BASIC_EMOTIONS, isSamePerson = false, startsWithSimilar },
) {
  return {
    description,
    listTargets: () => listFaces(emotions),
    createQuestion: ({ person, emotion }, { random }) => ({
      text: '같은 표정을 찾아요',
      sample: createPictureVisual(
        getFaceId(
          isSamePerson ? person : shuffleOthers(PEOPLE, person, random)[0],
          emotion,
        ),
      ),
      ...createFaceChoices(
        person,
        emotion,
        listOtherEmotions(emotions, emotion, random, startsWithSimilar),
      ),
    }),
  };
}

export default defineMatchActivity({
  id: 'sensory-emotion',
  area: 'sensory',
  title: '표정 찾기',
  cover: createPairVisual('face_girl_happy', 'face_boy_surprised'),
  guide: {
    goal: '눈과 입 모양을 보고 표정을 구별해요. 아이에게 눈맞춤이나 표정 짓기를 강요하지 않아요.',
    script: [
      '안내를 듣고 얼굴들을 살펴볼 때까지 기다려요.',
      '“눈은 어때? 입은 어때?” 하며 얼굴을 하나씩 함께 봐요.',
    ],
    fading:
      '눈과 입을 하나씩 짚어 주다가, “얼굴을 봐” 한마디로 줄이고, 나중에는 기다리기만 해요.',
    followUp: '그림책이나 가족사진에서 같은 표정을 찾아보고 이름을 붙여 줘요.',
  },
  levels: [
    createMatchLevel('똑같은 얼굴을 찾아요.', { isSamePerson: true }),
    createMatchLevel('사람이 달라도 같은 표정을 찾아요.', {}),
    {
      description: '감정 낱말을 듣고 표정을 찾아요.',
      listTargets: () => listFaces(BASIC_EMOTIONS),
      createQuestion: ({ person, emotion }, { random }) => ({
        text: `${formatFaceName(emotion)}을 찾아요`,
        requiresAudio: true,
        ...createFaceChoices(
          person,
          emotion,
          listOtherEmotions(BASIC_EMOTIONS, emotion, random),
        ),
      }),
    },
    {
      description: '상황을 듣고 어울리는 표정을 찾아요.',
      listTargets: () => STORIES,
      createQuestion: ([emotion, story, pictureId], { random }) => ({
        key: story,
        text: `${story}. 어떤 얼굴일까요?`,
        requiresAudio: true,
        sample: createPictureVisual(pictureId),
        ...createFaceChoices(
          random.pickOne(['boy', 'girl']),
          emotion,
          listOtherEmotions(ALL_EMOTIONS, emotion, random).filter(
            other => !PLAUSIBLE_EMOTIONS[emotion].includes(other),
          ),
        ),
      }),
    },
    createMatchLevel('서로 닮은 표정 가운데 같은 것을 찾아요.', {
      emotions: ALL_EMOTIONS,
      startsWithSimilar: true,
    }),
  ],
});
