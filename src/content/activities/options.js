import { attachCopula, attachParticle } from '../../domain/grammar';
import { createGridVisual, createPictureVisual } from '../visuals';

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
    ...createChoices(answer, distractors, lexeme =>
      createLexemeOption(lexeme, pictureOptions),
    ),
    answerText: attachCopula(answer.lemma),
  };
}

/** Returns the `answer` and `distractors` that `createChoice` makes of the given values. */
export function createChoices(answer, distractors, createChoice) {
  return {
    answer: createChoice(answer),
    distractors: distractors.map(distractor => createChoice(distractor)),
  };
}

/** Returns every `[first, second]` combination. */
export function listPairs(firstValues, secondValues) {
  return firstValues.flatMap(first =>
    secondValues.map(second => [first, second]),
  );
}

/**
 * Returns five distractors for the two-feature answer `[first, second]`, given two other values of each.
 * The leading one shares a feature with the answer, so neither feature alone identifies it. One shares
 * none, so the answer is not simply the choice that most resembles the others.
 */
export function listPairDistractors(
  [first, second],
  otherFirsts,
  otherSeconds,
  random,
) {
  const [leading, opposite] = random.shuffle([
    [first, otherSeconds[0]],
    [otherFirsts[0], second],
  ]);
  return [
    leading,
    ...random.shuffle([opposite, [otherFirsts[0], otherSeconds[0]]]),
    ...random.shuffle([
      [first, otherSeconds[1]],
      [otherFirsts[1], second],
    ]),
  ];
}

/** Returns one option that shows several nouns together. */
export function createNounGroupOption(lexemes) {
  return createOption(
    lexemes.map(lexeme => lexeme.id).join('+'),
    lexemes.map(lexeme => lexeme.lemma).join(', '),
    createGridVisual(
      lexemes.map(lexeme => createPictureVisual(lexeme.pictureId)),
      Math.min(lexemes.length, 2),
    ),
  );
}

/** Returns the members of `candidates` whose `setting` differs from that of `answer`, in random order. */
export function pickFromOtherSettings(candidates, answer, random) {
  return random.shuffle(
    candidates.filter(candidate => candidate.setting !== answer.setting),
  );
}

/** Returns an option for a picture that is not a noun, such as an action. */
export function createCaptionedOption({ pictureId, caption }) {
  return createOption(pictureId, caption, createPictureVisual(pictureId));
}

/** Pairs each of `values` with one of `variants`, using the variants about equally often. */
export function dealVariants(values, variants, random) {
  const dealt = random.dealMany(variants, values.length);
  return values.map((value, index) => [value, dealt[index]]);
}
