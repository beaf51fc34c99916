import compare from './compare';
import count from './count';
import money from './money';
import numeral from './numeral';
import pattern from './pattern';
import sameQuantity from './sameQuantity';

export default [sameQuantity, count, compare, numeral, pattern, money];
