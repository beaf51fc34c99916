import { QUICK_TALK_TILES } from '../../quickTalk';
import { createPictureOption } from '../playOptions';

/** For each message, those that cannot mean the same thing in a situation that calls for it. */
const UNRELATED_PHRASE_IDS = {
  help: ['hello', 'like', 'finished', 'eat', 'toilet'],
  stop: ['more', 'hello', 'thanks', 'eat', 'toilet'],
  toilet: ['eat', 'hello', 'water', 'thanks', 'like'],
  hurt: ['like', 'hello', 'more', 'eat', 'toilet'],
  yes: ['no', 'hurt', 'toilet', 'stop', 'hello'],
  no: ['yes', 'thanks', 'hello', 'toilet', 'water'],
  like: ['dislike', 'hurt', 'toilet', 'help', 'stop'],
  dislike: ['like', 'more', 'hello', 'thanks', 'toilet'],
  give: ['finished', 'toilet', 'hurt', 'hello', 'stop'],
  more: ['stop', 'finished', 'toilet', 'hurt', 'hello'],
  finished: ['help', 'eat', 'hurt', 'toilet', 'water'],
  rest: ['more', 'hello', 'eat', 'thanks', 'toilet'],
  me: ['toilet', 'hurt', 'water', 'dislike', 'finished'],
  this: ['toilet', 'hurt', 'hello', 'rest', 'stop'],
  go: ['water', 'hurt', 'eat', 'thanks', 'not_know'],
  look: ['toilet', 'water', 'dislike', 'eat', 'hurt'],
  water: ['toilet', 'hello', 'finished', 'thanks', 'dislike'],
  eat: ['toilet', 'hello', 'finished', 'rest', 'stop'],
  what: ['toilet', 'water', 'finished', 'hurt', 'rest'],
  not_know: ['hello', 'thanks', 'water', 'toilet', 'eat'],
  hello: ['hurt', 'toilet', 'water', 'stop', 'rest'],
  thanks: ['hurt', 'dislike', 'toilet', 'stop', 'help'],
  wait: ['finished', 'hello', 'water', 'eat', 'hurt'],
  different: ['more', 'hello', 'toilet', 'hurt', 'thanks'],
};

/** The option for a tile of the quick-talk board, worded in `register`. */
export function createPhraseOption(phraseId, register, details) {
  const phrase = QUICK_TALK_TILES.find(({ id }) => id === phraseId);
  return createPictureOption(phrase.pictureId, phrase[register], {
    id: phraseId,
    ...details,
  });
}

/** Returns the `answer`, `answerText` and `distractors` of a question whose answer is a board tile. */
export function createPhraseChoices(
  phraseId,
  { register, random },
  distractorIds = UNRELATED_PHRASE_IDS[phraseId],
) {
  const answer = createPhraseOption(phraseId, register);
  return {
    answer,
    answerText: `“${answer.label}” 하고 말해요`,
    distractors: random
      .shuffle(distractorIds)
      .map(id => createPhraseOption(id, register)),
  };
}
