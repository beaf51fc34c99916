import { MIN_WORD_COUNT } from '../../domain/customActivities';
import { attachCopula, getDisplayForm } from '../../domain/grammar';
import { isNoun } from '../../domain/grammar/lexemes';
import { getLexeme } from '../lexicon';
import { createPairVisual, createPictureVisual } from '../visuals';
import { defineListenActivity, defineMatchActivity } from './kinds';
import {
  createChoices,
  createOption,
  formatFindInstruction,
  shuffleOthers,
} from './options';

/** `similarityOrder` is 1 to offer words of other subcategories first, -1 for the same subcategory, 0 for either. */
const LEVELS = [
  { description: '종류가 다른 낱말을 먼저 보기로 내요.', similarityOrder: 1 },
  { description: '종류가 다른 낱말을 먼저 보기로 내요.', similarityOrder: 1 },
  { description: '고른 낱말을 골고루 보기로 내요.', similarityOrder: 0 },
  { description: '종류가 같은 낱말을 먼저 보기로 내요.', similarityOrder: -1 },
  { description: '종류가 같은 낱말을 먼저 보기로 내요.', similarityOrder: -1 },
];

const KINDS = {
  listen: {
    defineActivity: defineListenActivity,
    goal: '선생님이 고른 낱말을 듣고 그림을 찾아요.',
    createPrompt: lexeme => ({
      text: isNoun(lexeme)
        ? formatFindInstruction(lexeme.lemma)
        : `${getDisplayForm(lexeme)}. 어느 그림일까요?`,
    }),
    // Homophones such as 배 (pear) and 배 (ship) would both be correct.
    isDistinguishable: (answer, other) =>
      getDisplayForm(answer) !== getDisplayForm(other),
  },
  match: {
    defineActivity: defineMatchActivity,
    goal: '선생님이 고른 그림을 보고 같은 그림을 찾아요.',
    createPrompt: lexeme => ({
      text: '같은 그림을 찾아요',
      sample: createPictureVisual(lexeme.pictureId),
    }),
    isDistinguishable: () => true,
  },
};

function createWordOption(lexeme) {
  return createOption(
    lexeme.id,
    getDisplayForm(lexeme),
    createPictureVisual(lexeme.pictureId),
  );
}

function createLevel({ description, similarityOrder }, kind, lexemes) {
  return {
    description,
    listTargets: () => lexemes,
    createQuestion(lexeme, { random }) {
      const getRank = other =>
        other.subcategoryId === lexeme.subcategoryId ? similarityOrder : 0;
      const distractors = shuffleOthers(lexemes, lexeme, random)
        .filter(other => kind.isDistinguishable(lexeme, other))
        .sort((first, second) => getRank(first) - getRank(second));
      return {
        ...kind.createPrompt(lexeme),
        answerText: isNoun(lexeme)
          ? attachCopula(lexeme.lemma)
          : getDisplayForm(lexeme),
        ...createChoices(lexeme, distractors, createWordOption),
      };
    },
  };
}

/**
 * Returns the Activity for a teacher-made `activities` record. Lexeme ids that this version
 * does not know are left out. Returns undefined when the kind is unknown or fewer than two words remain.
 */
export function createCustomActivity({
  id,
  area,
  title,
  level,
  itemsJson,
  guideText,
}) {
  const kind = KINDS[itemsJson.kind];
  const lexemes = [...new Set(itemsJson.lexemeIds)]
    .map(getLexeme)
    .filter(Boolean);
  if (!kind || lexemes.length < MIN_WORD_COUNT) {
    return undefined;
  }
  return kind.defineActivity({
    id,
    area,
    title,
    level,
    isCustom: true,
    cover: createPairVisual(lexemes[0].pictureId, lexemes[1].pictureId),
    guide: {
      goal: kind.goal,
      script: guideText ? [guideText] : [],
      fading:
        '손으로 가리켜 주다가 눈짓만 하고, 익숙해지면 아무 신호 없이 기다려요.',
      followUp: '같은 낱말을 생활 속 물건이나 장면에서 함께 찾아봐요.',
    },
    levels: LEVELS.map(definition => createLevel(definition, kind, lexemes)),
  });
}
