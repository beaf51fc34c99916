import { attachParticle } from '../../../domain/grammar';
import { createPairVisual } from '../../visuals';
import {
  FAMILIAR_CONCEPTS,
  parseLexemes,
  pickFromSameGroup,
} from '../concepts';
import { defineListenActivity } from '../kinds';
import { createNounChoices } from '../options';

const BACKGROUND_SOUNDS = ['rain', 'stream', 'waves', 'forest_birds'];

/** The words of a group begin with the same sounds. */
const SIMILAR_WORDS = [
  'apple candy lion deer ladder',
  'cat whale sweet_potato chili_pepper gorilla hedgehog',
  'banana pants wheel basket violin',
  'duck cucumber squid motorcycle corn',
].map(parseLexemes);

const FINAL_FRAMES = [
  word => `이번에 찾을 것은 ${word}`,
  word => `어디 있을까요, ${word}`,
  word => `다음 그림은 ${word}`,
];
const MEDIAL_FRAMES = [
  word => `그림을 보고 ${attachParticle(word, '을/를')} 찾아서 골라요`,
  word => `이번에는 ${attachParticle(word, '이/가')} 어디 있는지 찾아봐요`,
  word => `천천히 살펴보고 ${attachParticle(word, '을/를')} 골라 주세요`,
];

function createLevel({
  description,
  frames,
  groups = [FAMILIAR_CONCEPTS],
  hasBackground = false,
}) {
  return {
    description,
    listTargets: () => groups.flat(),
    createQuestion(concept, { random }) {
      const text = random.pickOne(frames)(concept.lemma);
      return {
        text,
        cues: [
          {
            speech: text,
            ...(hasBackground && {
              backgroundSound: random.pickOne(BACKGROUND_SOUNDS),
            }),
          },
        ],
        helpCues: [{ speech: text, isSlow: true }],
        ...createNounChoices(
          concept,
          pickFromSameGroup(groups, concept, random),
        ),
      };
    },
  };
}

export default defineListenActivity({
  id: 'auditory-target-word',
  area: 'auditory',
  title: '잘 듣고 찾아요',
  cover: createPairVisual('headphones', 'banana'),
  guide: {
    goal: '긴 말이나 주변 소리 속에서 중요한 낱말을 알아들어요.',
    script: [
      '주변을 조용히 하고 “귀 쫑긋” 하고 신호를 줘요.',
      '다시 들을 때 중요한 낱말에서 고개를 끄덕여 주세요.',
    ],
    fading:
      '중요한 낱말 앞에서 신호를 주다가 차츰 없애요. 작은 소리를 자주 놓치면 보호자와 청력 확인을 의논해요.',
    followUp: '노래나 그림책에서 약속한 낱말이 나올 때마다 손뼉을 쳐 봐요.',
  },
  levels: [
    createLevel({
      description: '낱말 하나만 듣고 찾아요.',
      frames: [word => word],
    }),
    createLevel({
      description: '말 끝에 나오는 낱말을 찾아요.',
      frames: FINAL_FRAMES,
    }),
    createLevel({
      description: '문장 가운데에 나오는 낱말을 찾아요.',
      frames: MEDIAL_FRAMES,
    }),
    createLevel({
      description: '잔잔한 배경 소리 속에서 낱말을 찾아요.',
      frames: MEDIAL_FRAMES,
      hasBackground: true,
    }),
    createLevel({
      description: '첫소리가 같은 낱말들 사이에서 찾아요.',
      frames: MEDIAL_FRAMES,
      groups: SIMILAR_WORDS,
    }),
  ],
});
