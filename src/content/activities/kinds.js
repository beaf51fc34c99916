/**
 * The scored kinds. A level is `{description, listTargets, createQuestion, allowsPhotos}`;
 * docs/activities.md describes it and the question that it returns.
 */
const STEP_PAUSE_MS = 250;

/** Teaching script per prompt level. An activity's `guide.script` replaces the leading lines. */
const DEFAULT_SCRIPT = [
  '안내가 끝나면 말없이 기다려요. 아이가 스스로 고를 시간을 주세요.',
  '“다시 한번 해 볼까?” 하고 짧게 말한 뒤 기다려요.',
  '손끝을 함께 보고, 아이가 누를 때까지 기다려요.',
  '“같이 해 보자” 하고 시범을 보여요. 누르면 바로 칭찬해 주세요.',
];

function slowDownCues(cues) {
  return cues.map(cue => (cue.speech ? { ...cue, isSlow: true } : cue));
}

/** Speaks `words[step]` while the sample's layers with that step are highlighted. */
export function createNarrationCues(words) {
  return words.flatMap((speech, step) => [
    { speech, step },
    { pauseMs: STEP_PAUSE_MS },
  ]);
}

/** Fills the defaults of a question: its cues, its level 1 help and whether it needs audio. */
function completeQuestion(question, requiresAudio) {
  const {
    text,
    narration = [],
    isNarrated = false,
    cues = [{ speech: text }],
  } = question;
  const narrationCues = createNarrationCues(narration);
  return {
    sample: null,
    requiresAudio,
    helpCues: slowDownCues([...narrationCues, ...cues]),
    ...question,
    cues: isNarrated ? [...narrationCues, ...cues] : cues,
  };
}

function createKindBuilder(kind, { requiresAudio, isPrintable }) {
  return ({ guide, levels, ...definition }) => ({
    kind,
    isScored: true,
    level: 1,
    isPrintable,
    ...definition,
    guide: {
      ...guide,
      levels: levels.map(level => level.description),
      script: DEFAULT_SCRIPT.map(
        (line, promptLevel) => guide.script[promptLevel] ?? line,
      ),
    },
    levels: levels.map(level => ({
      allowsPhotos: true,
      ...level,
      createQuestion: (target, context) =>
        completeQuestion(level.createQuestion(target, context), requiresAudio),
    })),
  });
}

export const defineMatchActivity = createKindBuilder('match', {
  requiresAudio: false,
  isPrintable: true,
});
export const defineListenActivity = createKindBuilder('listen', {
  requiresAudio: true,
  isPrintable: true,
});
export const defineCountActivity = createKindBuilder('count', {
  requiresAudio: false,
  isPrintable: true,
});
export const defineSequenceActivity = createKindBuilder('sequence', {
  requiresAudio: false,
  isPrintable: true,
});
export const defineRecallActivity = createKindBuilder('recall', {
  requiresAudio: false,
  isPrintable: false,
});
export const defineSituationActivity = createKindBuilder('situation', {
  requiresAudio: true,
  isPrintable: true,
});
