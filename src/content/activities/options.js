import { attachCopula, attachParticle } from '../../domain/grammar';
import { createPictureVisual } from '../visuals';

/** An option is a candidate choice. `label` is its accessibility label and is never shown. */
export function createOption(id, label, visual) {
  return { id, label, visual };
}

/** `pictureOptions` are those of `createPictureLayer`. */
export function createLexemeOption({ id, lemma, pictureId }, pictureOptions) {
  return createOption(
    id,
    lemma,
    createPictureVisual(pictureId, pictureOptions),
  );
}

/** Returns `values` without `excluded`, in random order. */
export function shuffleOthers(values, excluded, random) {
  return random.shuffle(values.filter(value => value !== excluded));
}

/** "사과" gives "사과를 찾아요". */
export function formatFindInstruction(noun) {
  return `${attachParticle(noun, '을/를')} 찾아요`;
}

/** Returns the `answer`, `answerText` and `distractors` of a question whose choices are nouns. */
export function createNounChoices(answer, distractors, pictureOptions) {
  return {
    answer: createLexemeOption(answer, pictureOptions),
    answerText: attachCopula(answer.lemma),
    distractors: distractors.map(lexeme =>
      createLexemeOption(lexeme, pictureOptions),
    ),
  };
}
