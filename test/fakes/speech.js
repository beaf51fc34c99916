export const KOREAN_VOICE = {
  id: 'ko-kr-x-ism-local',
  language: 'ko-KR',
  quality: 400,
};

/**
 * An utterance finishes at once, unless `isAutoFinishing` is false: then it lasts
 * until `finishUtterance()`. Pass `voices: []` for a device with no Korean voice.
 */
export function createFakeSpeech({
  voices = [KOREAN_VOICE],
  fallbackVoices = null,
  isAutoFinishing = true,
} = {}) {
  let installedVoices = voices;
  let resultListener;
  let voiceListener;

  const speech = {
    isAutoFinishing,
    spokenTexts: [],
    voiceId: null,
    rate: null,
    stopCount: 0,
    installRequestCount: 0,

    listVoices: async () => installedVoices,
    async selectFallbackEngine() {
      installedVoices = fallbackVoices ?? installedVoices;
      return fallbackVoices !== null;
    },
    async setVoice(voiceId) {
      speech.voiceId = voiceId;
    },
    async setRate(rate) {
      speech.rate = rate;
    },
    async speak(text) {
      speech.spokenTexts.push(text);
      if (speech.isAutoFinishing) speech.finishUtterance();
      return String(speech.spokenTexts.length);
    },
    async stop() {
      speech.stopCount += 1;
      speech.finishUtterance('interrupted');
    },
    async requestVoiceInstall() {
      speech.installRequestCount += 1;
      return true;
    },
    subscribeToResults(listener) {
      resultListener = listener;
    },
    subscribeToVoiceChanges(listener) {
      voiceListener = listener;
    },

    finishUtterance(result = 'finished') {
      const utteranceId = String(speech.spokenTexts.length);
      resultListener({ utteranceId, result });
    },
    setVoices(newVoices) {
      installedVoices = newVoices;
      return voiceListener?.();
    },
  };
  return speech;
}
