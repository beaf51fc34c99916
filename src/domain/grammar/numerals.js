import { numberToHangul, susa } from 'es-hangul';

/** Spells `count` (1-100) as a native numeral: 2 gives 둘. */
export function formatNativeNumeral(count) {
  return susa(count);
}

/** Spells `count` (1-100) before a counter: (2, 마리) gives 두 마리. */
export function formatCount(count, counter) {
  return `${susa(count, true)} ${counter}`;
}

/** Spells `value` as a Sino-Korean numeral: 2 gives 이, and 10000 gives 만. */
export function formatSinoNumeral(value) {
  return numberToHangul(value).replace(/^일만/, '만');
}
