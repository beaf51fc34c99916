import { createRandom } from '../../domain/random';
import { RUN_ITEM_COUNT } from '../../domain/runs';
import { hasPhoto, isOriginalDrawing } from '../pictures';
import { listPictureIds } from '../visuals';

/** Photo questions fill a run only in proportion to their number, so that a few do not recur in every run. */
const PHOTO_QUESTIONS_PER_ITEM = 2;

function hasOnlyPhotos(visual) {
  return visual === null || listPictureIds(visual).every(hasPhoto);
}

function listOptionPictureIds(options) {
  return options.flatMap(option => listPictureIds(option.visual));
}

/** Returns `question` with photographed distractors only, or null when it cannot be shown in photos. */
function restrictToPhotos(question, choiceCount) {
  const { sample, answer, isSampleContext } = question;
  if (
    listOptionPictureIds([answer]).length === 0 ||
    !hasOnlyPhotos(answer.visual) ||
    !(isSampleContext || hasOnlyPhotos(sample))
  ) {
    return null;
  }
  const distractors = question.distractors.filter(option =>
    hasOnlyPhotos(option.visual),
  );
  const requiredCount = Math.min(choiceCount - 1, question.distractors.length);
  return distractors.length >= requiredCount
    ? { ...question, distractors, isPhoto: true }
    : null;
}

function selectQuestionsPreferringPhotos(level, targets, context) {
  const photoQuestions = [];
  const otherQuestions = [];
  for (const target of context.random.shuffle(targets)) {
    const question = level.createQuestion(target, context);
    const photoQuestion = restrictToPhotos(question, context.choiceCount);
    (photoQuestion ? photoQuestions : otherQuestions).push(
      photoQuestion ?? question,
    );
    if (photoQuestions.length === RUN_ITEM_COUNT * PHOTO_QUESTIONS_PER_ITEM) {
      break;
    }
  }
  const preferredCount = Math.ceil(
    photoQuestions.length / PHOTO_QUESTIONS_PER_ITEM,
  );
  const questions = [
    ...photoQuestions.slice(0, preferredCount),
    ...otherQuestions,
    ...photoQuestions.slice(preferredCount),
  ];
  return context.random.dealMany(
    questions.slice(0, RUN_ITEM_COUNT),
    RUN_ITEM_COUNT,
  );
}

function selectQuestions(level, context) {
  const targets = level.listTargets(context);
  if (context.imageStyle === 'photo' && level.allowsPhotos) {
    return selectQuestionsPreferringPhotos(level, targets, context);
  }
  return context.random
    .dealMany(targets, RUN_ITEM_COUNT)
    .map(target => level.createQuestion(target, context));
}

/** Original drawings share the line style of `drawing`, so choices that include one all use that style. */
export function resolveIllustrationStyle(options, imageStyle) {
  const needsLineStyle = listOptionPictureIds(options).some(isOriginalDrawing);
  return needsLineStyle || imageStyle === 'drawing' ? 'drawing' : 'realistic';
}

function hasTripleRepeat(values) {
  return values.some(
    (value, index) =>
      value === values[index + 1] && value === values[index + 2],
  );
}

/** Uses every index equally often, within one, and never three times in a row. */
function createCorrectIndexes(choiceCount, random) {
  const indexes = Array.from({ length: choiceCount }, (_, index) => index);
  let correctIndexes = random.dealMany(indexes, RUN_ITEM_COUNT);
  do {
    correctIndexes = random.shuffle(correctIndexes);
  } while (hasTripleRepeat(correctIndexes));
  return correctIndexes;
}

function createItem(
  question,
  preferredIndex,
  { choiceCount, imageStyle, random },
) {
  const choices = random.shuffle(
    question.distractors.slice(0, choiceCount - 1),
  );
  const correctIndex = preferredIndex % (choices.length + 1);
  choices.splice(correctIndex, 0, question.answer);
  return {
    key: question.key ?? question.answer.id,
    imageStyle: question.isPhoto
      ? 'photo'
      : resolveIllustrationStyle(choices, imageStyle),
    instruction: { text: question.text, cues: question.cues },
    helpCues: question.helpCues,
    answerText: question.answerText,
    sample: question.sample,
    choices,
    correctIndex,
    recallDelayMs: question.recallDelayMs,
    requiresAudio: question.requiresAudio,
  };
}

/** Returns the five items of one run of `activity`. Equal arguments give equal items. */
export function generateItems(
  activity,
  { level, choiceCount, imageStyle, randomSeed, register = 'polite' },
) {
  const context = {
    level,
    choiceCount,
    imageStyle,
    register,
    random: createRandom(randomSeed),
  };
  if (!activity.isScored) {
    return activity.createItems(context);
  }
  const questions = selectQuestions(activity.levels[level - 1], context);
  const optionCount = Math.min(
    choiceCount,
    questions[0].distractors.length + 1,
  );
  const correctIndexes = createCorrectIndexes(optionCount, context.random);
  return questions.map((question, index) =>
    createItem(question, correctIndexes[index], context),
  );
}
