import { attachCopula, attachParticle } from '../../../domain/grammar';
import { getLexeme } from '../../lexicon';
import { createPictureSprite, createSprite } from '../../play';
import { createCardVisual, createPairVisual } from '../../visuals';
import { defineExploreActivity } from '../openEndedKinds';
import { createPictureOption } from '../playOptions';
import { createPhraseOption } from './phrases';
import {
  COMMENTS,
  FAVORITE_IDS,
  GREETINGS,
  GREETING_REPLIES,
  LIKE_REPLIES,
  NOISE_IDS,
  QUESTIONS,
  REPAIRS,
  SIGHT_IDS,
  SURPRISES,
  TOPIC_IDS,
} from './conversationTopics';

function createMascotScene(pictureId, motion = 'sway') {
  return {
    backdropId: 'meadow',
    sprites: [
      createPictureSprite('mascot', {
        id: 'mascot',
        x: 42,
        y: 62,
        size: 60,
        motion,
      }),
      createPictureSprite(pictureId, {
        id: pictureId,
        x: 112,
        y: 52,
        size: 62,
        motion: 'float',
      }),
    ],
  };
}

/** The child's message appears on a card, and then the mascot replies beside `pictureId`. */
function createExchange({ label, visual }, reply, pictureId, isSlow = false) {
  return {
    segments: [
      {
        text: label,
        scene: {
          sprites: [createSprite(createCardVisual(visual), { size: 76 })],
        },
      },
      {
        text: reply,
        cues: [{ speech: reply, isSlow }, { pauseMs: 1200 }],
        scene: createMascotScene(pictureId, 'bounce'),
      },
    ],
  };
}

function createGreetingTurn({ itemIndex, register }) {
  const [text, pictureId, likelyIds] = GREETINGS[itemIndex % GREETINGS.length];
  const phraseIds = new Set([...likelyIds, ...Object.keys(GREETING_REPLIES)]);
  return {
    text,
    scene: createMascotScene(pictureId),
    options: [...phraseIds].map(id => createPhraseOption(id, register)),
    respond: option =>
      createExchange(option, GREETING_REPLIES[option.id], pictureId),
  };
}

function createLikeTurn({ pickForItem, register }) {
  const { lemma, pictureId } = getLexeme(pickForItem(TOPIC_IDS));
  return {
    text: `너는 ${lemma} 좋아해?`,
    scene: createMascotScene(pictureId),
    options: Object.keys(LIKE_REPLIES).map(id =>
      createPhraseOption(id, register),
    ),
    respond: option =>
      createExchange(
        option,
        `${attachParticle(lemma, '을/를')} ${LIKE_REPLIES[option.id]}`,
        pictureId,
      ),
  };
}

function createCommentTurn({ pickForItem, rotateForItem, register }) {
  const { lemma, pictureId } = getLexeme(pickForItem(SIGHT_IDS));
  return {
    text: `저기 봐, ${attachCopula(lemma, { register: 'casual' })}! 어때?`,
    scene: createMascotScene(pictureId),
    options: rotateForItem(COMMENTS).map(([id, comment, reply]) =>
      createPictureOption(
        id,
        register === 'casual' ? comment : `${comment}요`,
        { reply },
      ),
    ),
    respond: option => createExchange(option, option.reply, pictureId),
  };
}

function createQuestionTurn({ pickForItem, register }) {
  const answers = pickForItem(SURPRISES);
  return {
    text: '나 선물 받았어. 물어봐!',
    scene: createMascotScene('gift'),
    options: QUESTIONS.map(([id, polite, casual, formatAnswer], index) =>
      createPictureOption(id, { polite, casual }[register], {
        formatAnswer,
        answer: answers[index],
      }),
    ),
    respond(option) {
      const { answer, formatAnswer } = option;
      const [pictureId, words] = Array.isArray(answer)
        ? answer
        : [answer, getLexeme(answer).lemma];
      return createExchange(option, formatAnswer(words), pictureId);
    },
  };
}

function createRepairTurn({ pickForItem, register }) {
  const noiseId = pickForItem(NOISE_IDS);
  const { lemma, pictureId } = getLexeme(pickForItem(FAVORITE_IDS));
  return {
    text: '안 들렸어요. 뭐라고 할까요?',
    cues: [
      { speech: '내가 좋아하는 건' },
      { sound: noiseId },
      { speech: '안 들렸어요. 뭐라고 할까요?' },
    ],
    scene: createMascotScene(noiseId),
    options: REPAIRS.map(([id, polite, casual, opening]) =>
      createPictureOption(id, { polite, casual }[register], { opening }),
    ),
    respond: option =>
      createExchange(
        option,
        `${option.opening}. 나는 ${attachParticle(lemma, '이/가')} 좋아`,
        pictureId,
        option.id === 'adjective_slow',
      ),
  };
}

export default defineExploreActivity({
  id: 'aac-conversation',
  area: 'aac',
  title: '주고받는 이야기',
  cover: createPairVisual('mascot', 'talk'),
  guide: {
    goal: '콩이와 말을 주고받으며 대화의 차례를 익혀요. 어떤 대답에도 콩이가 응답해요.',
    script: [
      '콩이의 말이 끝나면 아이가 대답할 때까지 기다려요.',
      '콩이의 말을 짧게 되풀이해 주세요.',
      '그림을 하나씩 가리키며 할 수 있는 말을 읽어 줘요.',
      '어른이 자기 대답을 눌러 보여요. 아이의 대답을 대신 정하지 마세요.',
    ],
    fading:
      '어른이 먼저 대답해 보이다가, 그림만 읽어 주고, 나중에는 기다리기만 해요.',
    followUp:
      '식사 때 “이거 좋아해?” 하고 묻고, 그림이나 몸짓으로 한 대답에 꼭 응답해요.',
  },
  levels: [
    { description: '인사와 권유에 대답해요.', createTurn: createGreetingTurn },
    {
      description: '좋아하는지 싫어하는지 말해요.',
      createTurn: createLikeTurn,
    },
    {
      description: '본 것에 대해 내 생각을 말해요.',
      createTurn: createCommentTurn,
    },
    {
      description: '궁금한 것을 콩이에게 물어요.',
      createTurn: createQuestionTurn,
    },
    {
      description: '못 알아들었을 때 다시 말해 달라고 해요.',
      createTurn: createRepairTurn,
    },
  ],
});
