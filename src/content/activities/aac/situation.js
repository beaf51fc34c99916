import { createPairVisual } from '../../visuals';
import { defineSituationActivity } from '../kinds';
import { createSituationScene } from '../situationScene';
import { createPhraseChoices } from './phrases';

/** The messages that are about something which the character only thinks of. */
const WISH_PHRASE_IDS = ['give', 'water', 'eat', 'more', 'rest', 'toilet'];

/**
 * Each row is the message, the story, the character's picture and the subject's picture.
 * Stories are about a pictured character, so that the child's own wishes are never scored.
 */
function createStoryLevel(description, stories) {
  return {
    description,
    allowsPhotos: false,
    listTargets: () => stories,
    createQuestion: (
      [phraseId, story, characterPictureId, subjectPictureId],
      context,
    ) => ({
      key: story,
      text: `${story}. 뭐라고 할까요?`,
      sample: createSituationScene(
        characterPictureId,
        subjectPictureId,
        WISH_PHRASE_IDS.includes(phraseId),
      ),
      ...createPhraseChoices(phraseId, context),
    }),
  };
}

export default defineSituationActivity({
  id: 'aac-situation',
  area: 'aac',
  title: '이럴 땐 뭐라고 할까요',
  cover: createPairVisual('core_help', 'talk'),
  guide: {
    goal: '그림 속 친구의 상황에 어울리는 말을 골라요. 아이 자신의 바람이나 거절은 채점하지 않아요.',
    script: [
      '그림을 함께 보며 이야기를 끝까지 들어요.',
      '그림 속 친구의 표정을 가리키고 상황을 몸짓으로 보여 주세요.',
    ],
    fading:
      '상황을 연기해 보이다가, 그림만 가리키고, 나중에는 말없이 기다려요.',
    followUp:
      '뚜껑이 꽉 닫힌 간식 통처럼 말할 기회를 만들고, 아이가 표현하면 바로 들어줘요.',
  },
  levels: [
    createStoryLevel('갖고 싶은 것, 먹고 싶은 것을 요구하는 말을 골라요.', [
      ['give', '하루는 공을 갖고 싶어요', 'person_boy', 'soccer_ball'],
      ['give', '소미는 인형을 갖고 싶어요', 'person_girl', 'teddy_bear'],
      ['give', '하루는 크레파스가 필요해요', 'person_boy', 'crayon'],
      ['give', '소미는 풍선을 받고 싶어요', 'person_girl', 'balloon'],
      ['water', '하루는 목이 말라요', 'adjective_thirsty', 'cup'],
      [
        'water',
        '소미는 달리고 나서 목이 말라요',
        'verb_run_girl',
        'water_bottle',
      ],
      ['eat', '하루는 배가 고파요', 'adjective_hungry', 'bread'],
      ['eat', '소미는 피자를 보니 배가 고파요', 'person_girl', 'pizza'],
      ['more', '하루는 비눗방울을 또 보고 싶어요', 'face_boy_happy', 'bubbles'],
      ['more', '소미는 그네를 또 타고 싶어요', 'face_girl_happy', 'swing'],
    ]),
    createStoryLevel('어려울 때 도움이나 시간을 구하는 말을 골라요.', [
      ['help', '하루가 뚜껑을 못 열어요', 'face_boy_sad', 'water_bottle'],
      ['help', '소미가 신발 끈을 못 묶어요', 'face_girl_sad', 'shoes'],
      ['help', '하루의 연이 나무에 걸렸어요', 'face_boy_sad', 'kite'],
      ['help', '상자가 무거워서 소미가 못 들어요', 'face_girl_sad', 'box'],
      ['help', '하루가 지퍼를 못 올려요', 'face_boy_sad', 'coat'],
      [
        'not_know',
        '하루는 아무리 생각해도 답이 떠오르지 않아요',
        'verb_think',
        'blackboard',
      ],
      [
        'wait',
        '나갈 시간인데 하루는 아직 양말을 신고 있어요',
        'step_dressing_socks',
        'clock',
      ],
      [
        'wait',
        '친구가 먼저 가요. 소미는 아직 가방을 싸요',
        'person_girl',
        'bag',
      ],
      ['rest', '하루가 많이 걸어서 힘들어요', 'adjective_tired', 'couch'],
      ['rest', '소미가 공부를 오래 해서 지쳤어요', 'face_girl_sleepy', 'bed'],
    ]),
    createStoryLevel('싫은 것을 거절하고 멈추는 말을 골라요.', [
      [
        'dislike',
        '하루는 매운 고추를 먹기 싫어요',
        'face_boy_angry',
        'chili_pepper',
      ],
      ['dislike', '소미는 모자를 쓰고 싶지 않아요', 'face_girl_angry', 'hat'],
      [
        'dislike',
        '하루는 거미를 만지고 싶지 않아요',
        'face_boy_scared',
        'spider',
      ],
      ['stop', '소미는 북소리를 멈추고 싶어요', 'face_girl_angry', 'drum'],
      [
        'stop',
        '하루는 어지러워서 그네를 멈추고 싶어요',
        'adjective_dizzy',
        'swing',
      ],
      [
        'stop',
        '친구가 소미에게 자꾸 물총을 쏴요',
        'face_girl_angry',
        'water_gun',
      ],
      ['no', '친구 가방인데 하루 것이냐고 물어요', 'person_boy', 'bag'],
      [
        'no',
        '소미에게 고양이를 보여 주며 강아지냐고 물어요',
        'person_girl',
        'cat',
      ],
      [
        'different',
        '하루는 퍼즐이 지겨워서 바꾸고 싶어요',
        'adjective_bored',
        'puzzle',
      ],
      [
        'different',
        '소미는 책이 재미없어서 바꾸고 싶어요',
        'face_girl_sad',
        'book',
      ],
    ]),
    createStoryLevel('아픈 것과 화장실을 알리는 말을 골라요.', [
      ['hurt', '하루가 넘어져서 무릎을 다쳤어요', 'verb_fall', 'bandage'],
      ['hurt', '소미가 가시에 찔렸어요', 'verb_cry_girl', 'cactus'],
      ['hurt', '하루는 열이 나요', 'face_boy_sad', 'thermometer'],
      ['hurt', '소미가 문에 손을 찧었어요', 'verb_cry_girl', 'door'],
      ['hurt', '하루가 벌에 쏘였어요', 'verb_cry', 'bee'],
      [
        'toilet',
        '하루는 쉬가 마려워요',
        'adjective_need_toilet',
        'toilet_paper',
      ],
      ['toilet', '소미는 응가가 마려워요', 'face_girl_surprised', 'poop'],
      ['toilet', '하루는 놀다가 응가가 마려워졌어요', 'verb_play', 'poop'],
      [
        'toilet',
        '소미는 책을 보다가 쉬가 마려워졌어요',
        'verb_read_girl',
        'toilet_paper',
      ],
      [
        'toilet',
        '하루가 자다가 쉬가 마려워 깼어요',
        'verb_wake_up',
        'toilet_paper',
      ],
    ]),
    createStoryLevel('인사하고 어울리는 말을 골라요.', [
      [
        'hello',
        '하루가 아침에 선생님을 만났어요',
        'person_boy',
        'person_teacher',
      ],
      [
        'hello',
        '소미가 할머니 댁에 왔어요',
        'person_girl',
        'person_grandmother',
      ],
      [
        'hello',
        '하루가 길에서 할아버지를 만났어요',
        'person_boy',
        'person_grandfather',
      ],
      ['thanks', '소미가 선물을 받았어요', 'face_girl_happy', 'gift'],
      ['thanks', '아빠가 하루에게 쿠키를 줬어요', 'face_boy_happy', 'cookie'],
      [
        'thanks',
        '선생님이 소미에게 우산을 빌려줬어요',
        'face_girl_happy',
        'umbrella',
      ],
      ['finished', '하루가 퍼즐을 끝까지 맞췄어요', 'face_boy_happy', 'puzzle'],
      [
        'what',
        '소미는 처음 본 동물의 이름이 궁금해요',
        'face_girl_surprised',
        'chameleon',
      ],
      [
        'look',
        '하루는 자기가 그린 그림을 자랑하고 싶어요',
        'face_boy_happy',
        'framed_picture',
      ],
      [
        'me',
        '누가 북을 칠지 물어요. 소미는 자기가 치고 싶어요',
        'face_girl_happy',
        'drum',
      ],
    ]),
  ],
});
