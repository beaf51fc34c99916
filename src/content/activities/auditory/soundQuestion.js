const SOUND_GAP_MS = 500;
/** The ambient recordings last 30 s. */
const MAX_SOUND_MS = 5000;

/** Returns the text and cues of a question about recordings. Help adds the spoken `hint` before playing them again. */
export function createSoundPrompt(text, soundIds, hint = '다시 잘 들어 봐요') {
  const soundCues = soundIds.flatMap(sound => [
    { pauseMs: SOUND_GAP_MS },
    { sound, maxDurationMs: MAX_SOUND_MS },
  ]);
  return {
    text,
    cues: [{ speech: text }, ...soundCues],
    helpCues: [{ speech: hint, isSlow: true }, ...soundCues],
  };
}
