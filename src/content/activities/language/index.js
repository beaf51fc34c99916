import adjective from './adjective';
import category from './category';
import noun from './noun';
import position from './position';
import question from './question';
import verb from './verb';

export default [noun, verb, adjective, category, position, question];
