import {
  attachCopula,
  formatNativeNumeral,
  formatSinoNumeral,
} from '../../../domain/grammar';
import {
  createDottedNumeralVisual,
  createNumeralVisual,
  createPairVisual,
  listRange,
} from '../../visuals';
import { pickNeighborNumbers } from '../counting';
import { defineListenActivity } from '../kinds';
import { createChoices, createOption, formatFindInstruction } from '../options';

const formatDigitName = value => `숫자 ${formatSinoNumeral(value)}`;

function createLevel(description, max, createNumberVisual, formatters) {
  return {
    description,
    listTargets: () => listRange(1, max),
    createQuestion(value, context) {
      const name = context.random.pickOne(formatters)(value);
      const text = formatFindInstruction(name);
      return {
        key: name,
        text,
        helpCues: [
          {
            speech: `${formatNativeNumeral(value)}, ${formatDigitName(value)}`,
            isSlow: true,
          },
          { speech: text, isSlow: true },
        ],
        answerText: attachCopula(name),
        ...createChoices(
          value,
          pickNeighborNumbers(value, [1, max], context),
          other =>
            createOption(
              String(other),
              String(other),
              createNumberVisual(other),
            ),
        ),
      };
    },
  };
}

export default defineListenActivity({
  id: 'number-numeral',
  area: 'number',
  title: '숫자 듣고 찾기',
  cover: createPairVisual('numbers', 'ear'),
  guide: {
    goal: '‘셋’과 ‘삼’이 같은 수임을 알고, 들은 수를 숫자와 이어요.',
    script: [
      '“잘 들어 봐” 하고 안내가 끝날 때까지 조용히 기다려요.',
      '들은 수만큼 손가락을 펴서 보여 주세요.',
    ],
    fading:
      '손가락을 펴 보이다가 점을 세게 하고, 나중에는 숫자만 보고 찾게 해요.',
    followUp: '엘리베이터에서 “삼 층 눌러 줘” 하고 부탁해 봐요.',
  },
  levels: [
    createLevel(
      '하나부터 셋까지 듣고, 점이 있는 숫자를 찾아요.',
      3,
      createDottedNumeralVisual,
      [formatNativeNumeral],
    ),
    createLevel(
      '다섯까지 듣고, 점이 있는 숫자를 찾아요.',
      5,
      createDottedNumeralVisual,
      [formatNativeNumeral],
    ),
    createLevel(
      '열까지 듣고, 점이 있는 숫자를 찾아요.',
      10,
      createDottedNumeralVisual,
      [formatNativeNumeral],
    ),
    createLevel(
      '일부터 십까지 듣고, 점 없이 숫자를 찾아요.',
      10,
      createNumeralVisual,
      [formatDigitName],
    ),
    createLevel(
      '‘하나, 둘’과 ‘일, 이’를 섞어 듣고 찾아요.',
      10,
      createNumeralVisual,
      [formatNativeNumeral, formatDigitName],
    ),
  ],
});
