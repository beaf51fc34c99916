import { setCaption } from './caption';
import { previewLog } from './previewLog';

export const SHORT_AUDIO_DURATION_MS = 40;
const NORMAL_RATE = 0.5;
const CAPTION_BASE_DURATION_MS = 500;
const CAPTION_DURATION_PER_CHARACTER_MS = 130;
const CAPTION_VOICE = { id: 'caption', language: 'ko-KR', quality: 100 };
const BROWSER_VOICE_QUALITY = 300;

function listBrowserVoices() {
  return speechSynthesis.getVoices().map(voice => ({
    id: voice.voiceURI,
    language: voice.lang,
    quality: BROWSER_VOICE_QUALITY,
    networkConnectionRequired: !voice.localService,
  }));
}

/** Speaks with the browser's local Korean voice, or shows a timed caption if it has none. */
export function createSpeechStandIn({ isVoiceMissing, isAudioShort }) {
  let voice = null;
  let speed = 1;
  let resultListener;
  let captionTimeoutId;

  function showCaption(text, onEnd) {
    const durationMs = isAudioShort
      ? SHORT_AUDIO_DURATION_MS
      : CAPTION_BASE_DURATION_MS +
        (text.length * CAPTION_DURATION_PER_CHARACTER_MS) / speed;
    setCaption(text);
    captionTimeoutId = setTimeout(() => {
      setCaption('');
      onEnd('finished');
    }, durationMs);
  }

  function speakAloud(text, onEnd) {
    const utterance = new SpeechSynthesisUtterance(text);
    Object.assign(utterance, { voice, lang: voice.lang, rate: speed });
    utterance.onend = () => onEnd('finished');
    utterance.onerror = () => onEnd('failed');
    speechSynthesis.speak(utterance);
  }

  return {
    async listVoices() {
      if (isVoiceMissing) return [];
      return [CAPTION_VOICE, ...(isAudioShort ? [] : listBrowserVoices())];
    },
    selectFallbackEngine: async () => false,
    async setVoice(voiceId) {
      voice =
        voiceId === CAPTION_VOICE.id
          ? null
          : speechSynthesis.getVoices().find(item => item.voiceURI === voiceId);
    },
    async setRate(rate) {
      speed = rate / NORMAL_RATE;
    },
    async speak(text) {
      performance.mark('speak');
      const utteranceId = String(previewLog.spokenTexts.push(text));
      const onEnd = result => resultListener({ utteranceId, result });
      // A browser refuses to speak before the first interaction with the page.
      if (voice && navigator.userActivation.hasBeenActive) {
        speakAloud(text, onEnd);
      } else {
        showCaption(text, onEnd);
      }
      return utteranceId;
    },
    async stop() {
      clearTimeout(captionTimeoutId);
      setCaption('');
      if (voice) speechSynthesis.cancel();
    },
    requestVoiceInstall: async () => false,
    subscribeToResults(listener) {
      resultListener = listener;
    },
    subscribeToVoiceChanges(listener) {
      if (isAudioShort) return;
      speechSynthesis.addEventListener('voiceschanged', listener);
    },
  };
}
