import { QUICK_TALK_TILES } from '../../quickTalk';
import {
  createGridVisual,
  createCardVisual,
  createPictureVisual,
} from '../../visuals';
import { defineListenActivity } from '../kinds';
import { createPhraseChoices } from './phrases';

const PHRASE_IDS = QUICK_TALK_TILES.map(phrase => phrase.id);
const MIN_SYMBOL_COUNT = 5;

const MEANINGS = {
  help: '혼자 하기 어려울 때',
  stop: '하던 것을 멈추고 싶을 때',
  toilet: '쉬가 마려울 때',
  hurt: '다쳤을 때',
  like: '마음에 쏙 들 때',
  dislike: '하고 싶지 않을 때',
  give: '갖고 싶은 것이 있을 때',
  more: '또 하고 싶을 때',
  finished: '할 일을 끝냈을 때',
  rest: '힘들고 지쳤을 때',
  water: '목이 마를 때',
  eat: '배가 고플 때',
  what: '이름이 궁금할 때',
  hello: '만나서 인사할 때',
  thanks: '선물을 받았을 때',
  wait: '시간이 더 필요할 때',
};

/** Teaches the first `symbolCount` tiles of the board. */
function createSymbolLevel(description, symbolCount) {
  const knownIds = PHRASE_IDS.slice(0, Math.max(symbolCount, MIN_SYMBOL_COUNT));
  return {
    description,
    allowsPhotos: false,
    listTargets: () => PHRASE_IDS.slice(0, symbolCount),
    createQuestion(phraseId, context) {
      const choices = createPhraseChoices(
        phraseId,
        context,
        knownIds.filter(id => id !== phraseId),
      );
      const { label } = choices.answer;
      return {
        text: `“${label}” 그림을 찾아요`,
        cues: [
          { speech: label },
          { pauseMs: 400 },
          { speech: '어디 있을까요?' },
        ],
        ...choices,
      };
    },
  };
}

export default defineListenActivity({
  id: 'aac-find-symbol',
  area: 'aac',
  title: '의사소통판에서 찾기',
  cover: createGridVisual(
    QUICK_TALK_TILES.slice(0, 4).map(({ pictureId }) =>
      createCardVisual(createPictureVisual(pictureId)),
    ),
    2,
  ),
  guide: {
    goal: '의사소통판의 그림과 말을 연결해요. 실제 의사소통판은 시험에 쓰지 않아요.',
    script: [
      '말을 끝까지 듣도록 조용히 기다려요.',
      '같은 말을 표정과 몸짓을 곁들여 한 번 더 들려주세요.',
    ],
    fading:
      '몸짓과 말을 함께 주다가, 말만 들려주고, 나중에는 앱의 소리만 듣게 해요.',
    followUp:
      '하루 동안 어른이 먼저 ‘말하기’의 그림을 누르며 말하는 모습을 보여 줘요.',
  },
  levels: [
    createSymbolLevel('급할 때 쓰는 그림 네 개를 듣고 찾아요.', 4),
    createSymbolLevel('대답하는 말까지 여덟 개에서 찾아요.', 8),
    createSymbolLevel('요구하는 말까지 열두 개에서 찾아요.', 12),
    createSymbolLevel('의사소통판의 스물네 개 모두에서 찾아요.', 24),
    {
      description: '언제 쓰는 말인지 듣고 그림을 찾아요.',
      allowsPhotos: false,
      listTargets: () => Object.keys(MEANINGS),
      createQuestion: (phraseId, context) => ({
        text: `${MEANINGS[phraseId]} 하는 말은?`,
        ...createPhraseChoices(phraseId, context),
      }),
    },
  ],
});
