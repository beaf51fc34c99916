import animal from './animal';
import beatCount from './beatCount';
import dailySound from './dailySound';
import rhythm from './rhythm';
import targetWord from './targetWord';
import wordRecall from './wordRecall';

export default [animal, dailySound, beatCount, rhythm, wordRecall, targetWord];
