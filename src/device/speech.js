import { AppState, Platform } from 'react-native';
import Tts from 'react-native-tts';

const GOOGLE_ENGINE = 'com.google.android.tts';

export function createSpeechDevice() {
  const isAndroid = Platform.OS === 'android';
  const resultsByEvent = {
    'tts-finish': 'finished',
    'tts-cancel': 'interrupted',
    // iOS has no such event, and throws on a listener for it.
    ...(isAndroid && { 'tts-error': 'failed' }),
  };
  Tts.setIgnoreSilentSwitch('ignore');

  return {
    async listVoices() {
      await Tts.getInitStatus();
      return Tts.voices();
    },

    /** Samsung One UI 7 and later refuse their engine to other apps. Resolves whether Google's started. */
    async selectFallbackEngine() {
      return (
        isAndroid && Tts.setDefaultEngine(GOOGLE_ENGINE).catch(() => false)
      );
    },

    setVoice: voiceId => Tts.setDefaultVoice(voiceId),
    setRate: rate => Tts.setDefaultRate(rate),

    /** Resolves the utterance's id when it is queued. The id is a number on iOS. */
    speak: async text => String(await Tts.speak(text)),
    stop: () => Tts.stop(false),

    async requestVoiceInstall() {
      if (!isAndroid) return false;
      const hasEngine = await Tts.getInitStatus().catch(() => false);
      await (hasEngine ? Tts.requestInstallData() : Tts.requestInstallEngine());
      return true;
    },

    subscribeToResults(listener) {
      for (const [eventName, result] of Object.entries(resultsByEvent)) {
        Tts.addEventListener(eventName, ({ utteranceId }) =>
          listener({ utteranceId: String(utteranceId), result }),
        );
      }
    },

    /** Voices are installed and removed while the app is in the background. */
    subscribeToVoiceChanges(listener) {
      AppState.addEventListener('change', appState => {
        if (appState === 'active') listener();
      });
    },
  };
}
