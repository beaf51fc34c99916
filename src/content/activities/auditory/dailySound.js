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
import {
  LOCATED_SOUNDS,
  LOCATIONS,
  RESPONSES,
  SOURCES,
} from './everydaySounds';
import { createSoundPrompt } from './soundQuestion';

const TEXT = '무슨 소리일까요?';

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
