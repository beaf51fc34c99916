import { attachParticle } from '../../../domain/grammar';
import { createPositionVisual } from '../../visuals';
import { parseLexemes } from '../concepts';
import { defineListenActivity } from '../kinds';
import {
  createChoices,
  createOption,
  dealVariants,
  formatFindInstruction,
  listPairs,
} from '../options';

/** Upright subjects, which stay recognisable when their lower part is hidden. */
const SUBJECTS = parseLexemes(
  'teddy_bear chick penguin soccer_ball gift apple owl chicken monkey snowman',
);

const OPEN_BOX = {
  name: '상자',
  backId: 'prop_box_back',
  frontId: 'prop_box_front',
};
const BASKET = {
  name: '바구니',
  backId: 'prop_basket_back',
  frontId: 'prop_basket_front',
};
const BOX = { name: '상자', frontId: 'prop_box_closed' };
const TABLE = { name: '책상', frontId: 'prop_table' };
const CHAIR = { name: '의자', frontId: 'prop_chair' };

const WORDS = {
  inside: '안',
  above: '위',
  below: '아래',
  left: '옆',
  right: '옆',
  front: '앞',
  behind: '뒤',
};

/** A scene is `[furniture, arrangement]`. Each row is an answer, then its distractors, most relevant first. */
const INSIDE_SCENES = [OPEN_BOX, BASKET].map(container => [
  [container, 'inside'],
  [container, 'left'],
  [BOX, 'above'],
  [container, 'right'],
  [container, 'front'],
]);

const VERTICAL_SCENES = listPairs(
  [TABLE, CHAIR],
  [
    ['above', 'below'],
    ['below', 'above'],
  ],
).map(([prop, [answer, opposite]]) => [
  [prop, answer],
  [prop, opposite],
  [prop, 'left'],
  [OPEN_BOX, 'inside'],
  [prop, 'right'],
]);

const BESIDE_SCENES = ['left', 'right'].flatMap(side => [
  [
    [TABLE, side],
    [TABLE, 'below'],
    [TABLE, 'above'],
    [OPEN_BOX, 'inside'],
    [BOX, 'above'],
  ],
  [
    [BOX, side],
    [BOX, 'above'],
    [OPEN_BOX, 'inside'],
    [TABLE, 'below'],
    [TABLE, 'above'],
  ],
]);

const DEPTH_SCENES = [
  ['front', 'behind'],
  ['behind', 'front'],
].map(([answer, opposite]) => [
  [BOX, answer],
  [BOX, opposite],
  [BOX, 'above'],
  [OPEN_BOX, 'inside'],
  [TABLE, 'below'],
]);

const TWO_REFERENCE_SCENES = [
  ...listPairs(
    [
      [TABLE, CHAIR],
      [CHAIR, TABLE],
    ],
    [
      ['above', 'below'],
      ['below', 'above'],
    ],
  ),
  ...listPairs(
    [
      [OPEN_BOX, BASKET],
      [BASKET, OPEN_BOX],
    ],
    [
      ['inside', 'left'],
      ['right', 'inside'],
    ],
  ),
].map(([[prop, otherProp], [answer, other]]) => [
  [prop, answer],
  [otherProp, answer],
  [prop, other],
  [otherProp, other],
  [BOX, 'above'],
]);

function createLevel(description, sceneRows) {
  return {
    description,
    allowsPhotos: false,
    listTargets: ({ random }) => dealVariants(SUBJECTS, sceneRows, random),
    createQuestion([subject, [answer, ...distractors]]) {
      const choices = createChoices(
        answer,
        distractors,
        ([prop, arrangement]) =>
          createOption(
            `${prop.frontId}:${arrangement}`,
            `${prop.name} ${WORDS[arrangement]}`,
            createPositionVisual(subject.pictureId, prop, arrangement),
          ),
      );
      const location = choices.answer.label;
      return {
        key: `${subject.id}:${choices.answer.id}`,
        text: formatFindInstruction(`${location}에 있는 ${subject.lemma}`),
        helpCues: [
          { speech: `${location}. ${location}에 있어요`, isSlow: true },
        ],
        answerText: `${attachParticle(subject.lemma, '이/가')} ${location}에 있어요`,
        ...choices,
      };
    },
  };
}

export default defineListenActivity({
  id: 'language-position',
  area: 'language',
  title: '어디에 있나요',
  cover: createPositionVisual('teddy_bear', OPEN_BOX, 'inside'),
  guide: {
    goal: '안, 위, 아래, 옆, 앞, 뒤를 듣고 어디인지 알아요.',
    script: [
      '“어디에 있는지 하나씩 보자” 하고 기다려요.',
      '주먹과 손바닥으로 그 위치를 만들어 보여 주세요.',
    ],
    fading:
      '손으로 위치를 보여 주다가 위치 낱말에만 힘을 주고, 나중에는 평소처럼 말해요.',
    followUp:
      '“인형을 의자 아래에 놓아 줘” 하고 진짜 물건으로 숨바꼭질을 해요.',
  },
  levels: [
    createLevel('안에 있는 것을 찾아요.', INSIDE_SCENES),
    createLevel('위와 아래를 가려요.', VERTICAL_SCENES),
    createLevel('옆에 있는 것을 찾아요.', BESIDE_SCENES),
    createLevel('앞과 뒤를 가려요.', DEPTH_SCENES),
    createLevel(
      '‘의자 위’와 ‘책상 위’처럼 물건과 위치를 모두 듣고 찾아요.',
      TWO_REFERENCE_SCENES,
    ),
  ],
});
