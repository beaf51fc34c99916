import { josa } from 'es-hangul';
import { formatSinoNumeral } from './numerals';

export const PARTICLES = {
  none: '',
  subject: '이/가',
  object: '을/를',
  companion: '이랑/랑',
  instrument: '으로/로',
  recipient: '한테',
  source: '한테서',
  actionLocation: '에서',
};

/** A typed word can end in punctuation or digits; its particle depends on how it is read aloud. */
function pickParticle(word, particlePair) {
  const spokenWord = word
    .replace(/[\s.,!?~)'"]+$/, '')
    .replace(/\d{1,4}$/, digits => formatSinoNumeral(Number(digits)));
  return josa.pick(spokenWord, particlePair);
}

/** Appends `particle` to `word`. A pair such as '이/가' is resolved by the final consonant. */
export function attachParticle(word, particle) {
  return `${word}${particle.includes('/') ? pickParticle(word, particle) : particle}`;
}

/** Appends the copula to `word`: 사과예요, 가방이야, 가방이었어요. */
export function attachCopula(
  word,
  { register = 'polite', tense = 'present' } = {},
) {
  const hasFinalConsonant = pickParticle(word, PARTICLES.subject) === '이';
  const isPolite = register === 'polite';
  if (tense === 'past') {
    return `${word}${hasFinalConsonant ? '이었어' : '였어'}${isPolite ? '요' : ''}`;
  }
  if (isPolite) {
    return attachParticle(word, '이에요/예요');
  }
  return `${word}${hasFinalConsonant ? '이야' : '야'}`;
}
