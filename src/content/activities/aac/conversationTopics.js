import { attachCopula, attachParticle } from '../../../domain/grammar';

/** The mascot's line, its picture, and the messages that answer it most naturally. */
export const GREETINGS = [
  ['안녕! 나는 콩이야', 'sun', ['hello', 'like']],
  ['자, 선물이야', 'gift', ['thanks', 'no']],
  ['나랑 공놀이할래?', 'soccer_ball', ['yes', 'no']],
  ['학교에서 또 만났네', 'school', ['hello', 'like']],
  ['쿠키 하나 먹을래?', 'cookie', ['thanks', 'no']],
  ['같이 놀이터에 갈까?', 'slide', ['like', 'no']],
];
export const GREETING_REPLIES = {
  hello: '만나서 반가워',
  thanks: '나도 기뻐',
  yes: '신난다',
  no: '알겠어. 괜찮아',
  like: '나도 좋아',
};

export const TOPIC_IDS = [
  'ice_cream',
  'dog',
  'broccoli',
  'train',
  'rain',
  'pizza',
  'spider',
  'bubbles',
  'milk',
  'dinosaur',
];
export const LIKE_REPLIES = {
  like: '좋아하는구나',
  dislike: '싫어하는구나',
  not_know: '아직 잘 모르는구나',
  yes: '좋아하는구나',
  no: '안 좋아하는구나',
};

export const SIGHT_IDS = [
  'elephant',
  'rainbow',
  'rocket',
  'tiger',
  'butterfly',
  'monkey',
  'whale',
  'ant',
];
/** Picture, the casual comment, and the mascot's reply. */
export const COMMENTS = [
  ['adjective_pretty', '예뻐', '네 눈에는 예쁘구나'],
  ['adjective_big', '커', '커 보이는구나'],
  ['adjective_fun', '재미있어', '재미있구나. 나도 그래'],
  ['face_boy_scared', '무서워', '무섭구나. 내가 옆에 있을게'],
  ['adjective_small', '작아', '작아 보이는구나'],
  ['adjective_fast', '빨라', '빨라 보이는구나'],
];

/** Each story answers the five questions of QUESTIONS, in order, with a lexeme id or `[pictureId, words]`. */
export const SURPRISES = [
  [
    'robot',
    'supermarket',
    'person_father',
    ['core_yesterday', '어제'],
    ['birthday', '내 생일이라서'],
  ],
  [
    'cake',
    'house',
    'person_mother',
    ['core_today', '오늘'],
    ['party', '파티를 해서'],
  ],
  [
    'teddy_bear',
    'ferris_wheel',
    'person_grandmother',
    ['core_yesterday', '어제'],
    ['red_heart', '나를 사랑해서'],
  ],
  [
    'crayon',
    'school',
    'person_teacher',
    ['core_today', '오늘'],
    ['verb_draw', '그림을 그리라고'],
  ],
  [
    'umbrella',
    'convenience_store',
    'person_friend',
    ['core_yesterday', '어제'],
    ['rain', '비가 와서'],
  ],
];
export const QUESTIONS = [
  [
    'core_what',
    '뭐예요?',
    '뭐야?',
    word => attachCopula(word, { register: 'casual' }),
  ],
  ['core_where', '어디서요?', '어디서?', word => `${word}에서 받았어`],
  [
    'core_who',
    '누가 줬어요?',
    '누가 줬어?',
    word => `${attachParticle(word, '이/가')} 줬어`,
  ],
  ['core_when', '언제요?', '언제?', word => `${word} 받았어`],
  ['core_why', '왜요?', '왜?', words => `${words} 줬대`],
];

export const NOISE_IDS = ['train', 'airplane', 'helicopter', 'drum', 'truck'];
export const FAVORITE_IDS = [
  'strawberry',
  'rabbit',
  'balloon',
  'banana',
  'penguin',
  'doughnut',
];
/** Picture, polite and casual request, and how the mascot starts its second try. */
export const REPAIRS = [
  ['core_again', '다시 말해 주세요', '다시 말해 줘', '다시 말할게'],
  ['adjective_slow', '천천히 말해 주세요', '천천히 말해 줘', '천천히 말할게'],
  ['verb_look', '보여 주세요', '보여 줘', '그림으로 보여 줄게'],
  ['adjective_loud', '시끄러워요', '시끄러워', '이제 조용해졌어'],
  ['verb_not_know', '못 들었어요', '못 들었어', '괜찮아. 또 말할게'],
];
