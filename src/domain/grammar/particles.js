import { josa } from 'es-hangul';

/** Appends `particle` to `word`. A pair such as '이/가' is resolved by the final consonant. */
export function attachParticle(word, particle) {
  return particle.includes('/') ? josa(word, particle) : `${word}${particle}`;
}

/** Appends the copula to `word`: 사과예요, 가방이야, 가방이었어요. */
export function attachCopula(
  word,
  { register = 'polite', tense = 'present' } = {},
) {
  const hasFinalConsonant = josa.pick(word, '이/가') === '이';
  const isPolite = register === 'polite';
  if (tense === 'past') {
    return `${word}${hasFinalConsonant ? '이었어' : '였어'}${isPolite ? '요' : ''}`;
  }
  if (isPolite) {
    return josa(word, '이에요/예요');
  }
  return `${word}${hasFinalConsonant ? '이야' : '야'}`;
}
