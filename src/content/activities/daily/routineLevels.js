import { TASKS } from '../../routines';
import { createPictureVisual, createStripVisual } from '../../visuals';
import { createPictureOption } from '../playOptions';

const PLAY_ACTIONS = {
  verb_swim: '수영하기',
  verb_read: '책 읽기',
  verb_sing: '노래하기',
  verb_kick: '공 차기',
  verb_draw: '그림 그리기',
  verb_ride: '자전거 타기',
  verb_stack: '블록 쌓기',
};
const NARRATED_STEP_LIMIT = 3;
/** Both show hands under a tap, so neither is a distractor for the other. */
const LOOKALIKE_PICTURE_IDS = [
  'step_handwashing_wet',
  'step_handwashing_rinse',
];

function getSteps(taskId) {
  return TASKS.find(task => task.id === taskId).steps;
}

function createStepOption({ pictureId, label }) {
  return createPictureOption(pictureId, label);
}

/** Returns every run of `count` consecutive steps. A strip never skips a step, which would teach a wrong order. */
function listStrips(taskId, count) {
  const steps = getSteps(taskId);
  return steps
    .slice(count - 1)
    .map((_, index) => steps.slice(index, index + count));
}

function listBlanks(strips, isLastBlank) {
  return strips.flatMap(steps =>
    (isLastBlank ? [steps.length - 1] : steps.map((_, index) => index)).map(
      blankIndex => ({ steps, blankIndex }),
    ),
  );
}

/** Names the step next to the blank, so that the question is complete without the strip. */
function formatQuestion({ steps, blankIndex }) {
  return blankIndex === 0
    ? `${steps[1].label} 바로 전에는 무엇을 할까요?`
    : `${steps[blankIndex - 1].label} 다음에는 무엇을 할까요?`;
}

function listShownSteps({ steps, blankIndex }) {
  return steps.filter((_, index) => index !== blankIndex);
}

function createStripQuestion(target, distractors) {
  const { steps, blankIndex } = target;
  const answer = steps[blankIndex];
  return {
    key: `${steps.map(step => step.id).join()}:${blankIndex}`,
    text: formatQuestion(target),
    sample: createStripVisual(
      steps.map(step =>
        step === answer ? null : createPictureVisual(step.pictureId),
      ),
    ),
    narration: steps.map(step => (step === answer ? '여기는?' : step.label)),
    isNarrated: steps.length <= NARRATED_STEP_LIMIT,
    answer: createStepOption(answer),
    answerText: answer.spokenText.replace(/\.$/, ''),
    distractors: distractors.filter(
      ({ pictureId }) =>
        ![pictureId, answer.pictureId].every(id =>
          LOOKALIKE_PICTURE_IDS.includes(id),
        ),
    ),
  };
}

/**
 * A strip of `stepCounts` steps of `taskId` with one blank. The distractors are play actions,
 * or the steps of `otherTaskId`, so the answer is the only choice that belongs to the routine.
 * With `repeatsShownStep`, the leading distractor is a step of the strip, so the child must find what is missing.
 */
export function createRoutineLevel(
  description,
  {
    taskId,
    stepCounts,
    isLastBlank = false,
    otherTaskId,
    repeatsShownStep = false,
  },
) {
  const listDistractors = () =>
    otherTaskId
      ? getSteps(otherTaskId).map(createStepOption)
      : Object.entries(PLAY_ACTIONS).map(([pictureId, label]) =>
          createPictureOption(pictureId, label),
        );
  return {
    description,
    allowsPhotos: false,
    listTargets: () =>
      listBlanks(
        stepCounts.flatMap(count => listStrips(taskId, count)),
        isLastBlank,
      ),
    createQuestion: (target, { random }) =>
      createStripQuestion(target, [
        ...random
          .pickMany(listShownSteps(target), Number(repeatsShownStep))
          .map(createStepOption),
        ...random.shuffle(listDistractors()),
      ]),
  };
}

/** Three consecutive steps of `taskId` with one blank. The distractors are its other steps, so only order decides. */
export function createOrderLevel(description, taskId) {
  return {
    description,
    allowsPhotos: false,
    listTargets: () => listBlanks(listStrips(taskId, 3), false),
    createQuestion(target, { random }) {
      const hiddenSteps = getSteps(taskId).filter(
        step => !target.steps.includes(step),
      );
      return createStripQuestion(
        target,
        [...random.shuffle(hiddenSteps), ...listShownSteps(target)].map(
          createStepOption,
        ),
      );
    },
  };
}
