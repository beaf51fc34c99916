const RECORDED_CLIP = { uri: 'file:///cache/clip.m4a', mimeType: 'audio/mp4' };

/** Set `startResult` to 'denied' or 'failed' to refuse the next recording. */
export function createFakeRecorder({ startResult = 'recording' } = {}) {
  const recorder = {
    startResult,
    clip: RECORDED_CLIP,
    isRecording: false,
    hasTemporaryFiles: false,

    async start() {
      recorder.isRecording = recorder.startResult === 'recording';
      return recorder.startResult;
    },
    async stop() {
      if (!recorder.isRecording) return null;
      recorder.isRecording = false;
      recorder.hasTemporaryFiles = true;
      return recorder.clip;
    },
    async deleteTemporaryFiles() {
      recorder.hasTemporaryFiles = false;
    },
  };
  return recorder;
}
