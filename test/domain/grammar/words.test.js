import {
  attachCopula,
  attachParticle,
  buildSentence,
  buildWordSequence,
  createCustomLexeme,
  formatCount,
  formatNativeNumeral,
  formatSinoNumeral,
  getDisplayForm,
} from '../../../src/domain/grammar';
import { parseTiles } from './tiles';

describe('getDisplayForm', () => {
  it.each([
    ['먹다', 'polite', '먹어요'],
    ['먹다', 'casual', '먹어'],
    ['주다', 'polite', '주세요'],
    ['사과', 'polite', '사과'],
    ['네', 'casual', '응'],
  ])('shows %s in the %s register as %s', (tile, register, expected) => {
    expect(getDisplayForm(parseTiles(tile)[0], register)).toBe(expected);
  });
});

it('buildWordSequence speaks the tiles as displayed, with no particle', () => {
  expect(buildWordSequence(parseTiles('나|사과|안|먹다'))).toBe(
    '나 사과 안 먹어요',
  );
});

describe('custom words', () => {
  it.each([
    ['민준', 'person', '나|때리다', '민준이 저를 때려요.'],
    ['센터', 'location', '가다', '센터에 가요.'],
    ['집게', 'tool', '먹다', '집게로 먹어요.'],
    [' 약과 ', 'thing', '둘|주다', '약과 두 개 주세요.'],
    ['마을버스 3', 'thing', '타다', '마을버스 3을 타요.'],
    ['안아 줘요!', 'phrase', '엄마', '안아 줘요! 엄마.'],
  ])('inflects "%s" as a %s', (word, wordClass, followingTiles, expected) => {
    const lexeme = createCustomLexeme({ id: 'custom', word, wordClass });
    expect(buildSentence([lexeme, ...parseTiles(followingTiles)])).toBe(
      expected,
    );
  });
});

describe('numerals', () => {
  it('uses the determiner form before a counter', () => {
    expect(formatCount(2, '마리')).toBe('두 마리');
  });

  it('spells a native numeral on its own', () => {
    expect(formatNativeNumeral(3)).toBe('셋');
  });

  it('omits 일 before 만', () => {
    expect(formatSinoNumeral(15000)).toBe('만오천');
  });
});

describe('particles', () => {
  it('uses 로 after a final ㄹ', () => {
    expect(attachParticle('연필', '으로/로')).toBe('연필로');
  });

  it.each([
    ['사과', undefined, '사과예요'],
    ['가방', { register: 'casual' }, '가방이야'],
    ['사과', { tense: 'past' }, '사과였어요'],
  ])('attaches the copula to %s with options %j', (word, options, expected) => {
    expect(attachCopula(word, options)).toBe(expected);
  });
});
