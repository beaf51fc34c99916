import {
  AudioModule,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
} from 'expo-audio';
import { Platform } from 'react-native';
import { deleteCacheEntries } from './cacheFiles';

/** The library's directory in the cache, on Android and on iOS. */
const RECORDING_DIRECTORY = /^(Audio|ExpoAudio)$/;

/** The native recorder takes the platform's options, which select AAC, at the top level. */
function getRecordingOptions() {
  const preset = RecordingPresets.HIGH_QUALITY;
  return { ...preset, ...preset[Platform.OS] };
}

// While recording is allowed, iOS sends speech and sounds to the earpiece.
function setRecordingAllowed(allowsRecording) {
  return setAudioModeAsync({ allowsRecording, playsInSilentMode: true });
}

export function createRecorderDevice() {
  let recorder = null;

  async function releaseRecorder(finishedRecorder) {
    finishedRecorder?.release();
    await setRecordingAllowed(false);
  }

  return {
    /** Resolves 'recording', 'denied' or 'failed'. */
    async start() {
      const { granted } = await requestRecordingPermissionsAsync();
      if (!granted) return 'denied';
      let newRecorder;
      try {
        await setRecordingAllowed(true);
        // eslint-disable-next-line import/namespace -- The native module defines its classes at run time.
        newRecorder = new AudioModule.AudioRecorder(getRecordingOptions());
        await newRecorder.prepareToRecordAsync();
        newRecorder.record();
        recorder = newRecorder;
        return 'recording';
      } catch {
        await releaseRecorder(newRecorder);
        return 'failed';
      }
    },

    /** Resolves `{uri, mimeType}`, or null if nothing was recorded. */
    async stop() {
      const activeRecorder = recorder;
      if (!activeRecorder) return null;
      recorder = null;
      try {
        await activeRecorder.stop();
        return { uri: activeRecorder.uri, mimeType: 'audio/mp4' };
      } catch {
        return null;
      } finally {
        await releaseRecorder(activeRecorder);
      }
    },

    deleteTemporaryFiles: () => deleteCacheEntries(RECORDING_DIRECTORY),
  };
}
