import { getCurrentItem, PromptLevel } from '../../../domain/trialState';

const PRAISE_KEYS = ['correct', 'wellDone', 'found'];

function getFeedbackKey({ results, itemIndex }) {
  const { outcome } = results[itemIndex];
  if (outcome === 'independent') {
    return PRAISE_KEYS[itemIndex % PRAISE_KEYS.length];
  }
  return outcome === 'assisted' ? 'wellDone' : 'reassure';
}

const asSentence = text => (/[.!?]$/.test(text) ? text : `${text}.`);

/** Returns the cues of `state.audio`. `translate(key)` gives a line in the child's register. */
export function getTrialCues(state, translate) {
  const { instruction, helpCues, answerText } = getCurrentItem(state);
  const answer = asSentence(answerText);
  if (state.audio.kind === 'instruction') {
    return instruction.cues;
  }
  if (state.audio.kind === 'feedback') {
    const praise = translate(`feedback.${getFeedbackKey(state)}`);
    return [{ speech: `${praise} ${answer}` }];
  }
  switch (state.promptLevel) {
    case PromptLevel.REPEAT:
      return helpCues;
    case PromptLevel.POINT:
      return [{ speech: translate('prompt.look') }];
    default:
      return [{ speech: `${answer} ${translate('prompt.together')}` }];
  }
}
