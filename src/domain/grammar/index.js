export {
  formatCount,
  formatNativeNumeral,
  formatSinoNumeral,
} from './numerals';
export { attachCopula, attachParticle } from './particles';
