import { buildSentence } from '../../../src/domain/grammar';
import sentenceCases from './sentenceCases.json';
import { parseTiles } from './tiles';

const PAST = { tense: 'past' };
const CASUAL_SUGGESTION = { register: 'casual', mood: 'suggestion' };

function testSentences(cases) {
  it.each(
    cases.map(([tiles, expected, options]) => ({ tiles, expected, options })),
  )('$tiles gives $expected', ({ tiles, expected, options }) => {
    expect(buildSentence(parseTiles(tiles), options)).toBe(expected);
  });
}

describe('the reference cases', () => {
  it.each(sentenceCases)(
    '$rule: $tiles',
    ({ tiles, register, tense, mood, expected }) => {
      expect(buildSentence(parseTiles(tiles), { register, tense, mood })).toBe(
        expected,
      );
    },
  );
});

describe('a report of harm keeps who did what to whom', () => {
  testSentences([
    ['친구|나|머리|때리다', '친구가 제 머리를 때렸어요.', PAST],
    ['친구|나|공|때리다', '친구가 저를 공으로 때렸어요.', PAST],
    ['친구|나|장난감|빼앗다', '친구가 저한테서 장난감을 빼앗았어요.', PAST],
    ['삼촌|나|엉덩이|만지다', '삼촌이 제 엉덩이를 만졌어요.', PAST],
    ['강아지|나|물다', '강아지가 저를 물었어요.', PAST],
    ['우리|친구|때리다', '우리 친구를 때렸어요.', PAST],
    ['우리|형|나|때리다', '우리 형이 저를 때렸어요.', PAST],
    ['엄마|나|넘어지다', '엄마, 저는 넘어졌어요.', PAST],
    ['삼촌|만지다|싫다', '삼촌이 만져요. 싫어요.'],
    ['삼촌|나|만지다|싫다', '삼촌이 저를 만져요. 싫어요.'],
    ['친구|장난감|빼앗다|싫다', '친구가 장난감을 빼앗아요. 싫어요.'],
    ['나|친구|때리다|싫다', '저는 친구를 때리기 싫어요.'],
    ['나|때리다|말다', '저 때리지 마세요.'],
  ]);
});

describe('people', () => {
  testSentences([
    ['엄마|나|아프다', '엄마, 저는 아파요.'],
    ['엄마|나|물|마시다|싶다', '엄마, 저는 물을 마시고 싶어요.'],
    ['엄마|미안하다', '엄마, 미안해요.'],
    ['나|엄마|좋다', '저는 엄마가 좋아요.'],
    ['나|친구|공|차다', '저는 친구랑 공을 차요.'],
    ['나|엄마|집|있다', '저는 엄마랑 집에 있어요.'],
    ['엄마|아빠|보다|싶다', '엄마랑 아빠가 보고 싶어요.'],
    ['우리|엄마|오다', '우리 엄마가 와요.'],
    ['할아버지|집|있다', '할아버지가 집에 계세요.'],
    ['할머니|안|있다', '할머니가 안 계세요.'],
    ['할머니|가방|있다', '할머니가 가방이 있어요.'],
    ['나|강아지|놀다', '저는 강아지랑 놀아요.'],
    ['고양이|생선|먹다', '고양이가 생선을 먹어요.'],
    ['새우|먹다', '새우를 먹어요.'],
  ]);
});

describe('requests', () => {
  testSentences([
    ['나|물|주다', '저 물 주세요.'],
    ['엄마|나|놀다|주다', '엄마, 저랑 놀아 주세요.'],
    ['엄마|동생|우유|주다', '엄마, 동생한테 우유 주세요.'],
    ['엄마|나|사탕|주다', '엄마가 저한테 사탕을 줬어요.', PAST],
    ['친구|장난감|안|주다', '친구가 장난감을 안 줘요.'],
    ['내일|오다|주다', '내일 와 주세요.'],
    ['물|주다', '물 줄래요?', { mood: 'question' }],
  ]);
});

describe('things and locations', () => {
  testSentences([
    ['나|버스|학교|가다', '저는 버스로 학교에 가요.'],
    ['버스|오다', '버스가 와요.'],
    ['의자|앉다', '의자에 앉아요.'],
    ['가방|책|넣다', '가방에 책을 넣어요.'],
    ['비누|손|씻다', '비누로 손을 씻어요.'],
    ['숟가락|씻다', '숟가락을 씻어요.'],
    ['방|청소하다', '방을 청소해요.'],
    ['학교|좋다', '학교가 좋아요.'],
    ['블록|집|만들다', '블록으로 집을 만들어요.'],
    ['집|쿠키|만들다', '집에서 쿠키를 만들어요.'],
    ['공|책상|아래|있다', '공이 책상 아래에 있어요.'],
    ['나|밖|나가다|싶다', '저는 밖에 나가고 싶어요.'],
    ['엄마|밖|있다', '엄마가 밖에 있어요.'],
    ['나|앞|앉다|싶다', '저는 앞에 앉고 싶어요.'],
    ['엄마|옆|앉다|싶다', '엄마 옆에 앉고 싶어요.'],
    ['강아지|둘|있다', '강아지 두 마리가 있어요.'],
    ['초록색|공|주다', '초록색 공 주세요.'],
  ]);
});

describe('negation', () => {
  testSentences([
    ['먹다|안|싶다', '안 먹고 싶어요.'],
    ['안|맛있다', '맛없어요.'],
    ['못|아프다', '안 아파요.'],
    ['안|맵다|라면|주다', '안 매운 라면 주세요.'],
    ['학교|가다|싫다', '학교에 가기 싫어요.'],
    ['이거|가방|안|이다', '이거 가방이 아니에요.'],
    ['안|가다', '가지 말자.', CASUAL_SUGGESTION],
  ]);
});

describe('tense and mood', () => {
  testSentences([
    ['어제|수영하다', '어제 수영했어요.', { tense: 'future' }],
    ['내일|가다|싶다', '내일 가고 싶어요.'],
    ['나|놀다', '나랑 놀자.', CASUAL_SUGGESTION],
    ['아프다', '아파.', CASUAL_SUGGESTION],
    ['화장실|어디|있다', '화장실 어디 있어요?'],
    ['어디|놀다', '어디에서 놀아요?'],
    ['왜', '왜요?'],
    ['이거|나|가방|이다', '이거 제 가방이에요.'],
  ]);
});

describe('several predicates and fixed phrases', () => {
  testSentences([
    ['배|아프다|병원|가다|싶다', '배가 아파요. 병원에 가고 싶어요.'],
    ['어제|넘어지다|무릎|아프다', '어제 넘어졌어요. 무릎이 아파요.'],
    ['엄마|도와주세요', '엄마, 도와주세요.'],
    ['네|물|주다', '응, 물 줘.', { register: 'casual' }],
    ['빨갛다|공', '빨간 공.'],
  ]);
});

it('returns an empty string for no tiles', () => {
  expect(buildSentence([])).toBe('');
});
