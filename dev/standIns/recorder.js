import { setCaption } from './caption';
import { createTemporaryFiles } from './temporaryFiles';

const MIME_TYPE = 'audio/mp4';
const AAC_MIME_TYPE = `${MIME_TYPE};codecs=mp4a.40.2`;

/** Each start function resolves to a function that ends the recording and resolves its Blob. */
async function startMicrophone() {
  const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
  const mediaRecorder = new MediaRecorder(stream, { mimeType: AAC_MIME_TYPE });
  mediaRecorder.start();
  return () =>
    new Promise(resolve => {
      mediaRecorder.ondataavailable = event => resolve(event.data);
      mediaRecorder.stop();
      stream.getTracks().forEach(track => track.stop());
    });
}

async function startTone() {
  const response = await fetch('/tone.m4a');
  setCaption('이 브라우저에서는 목소리 대신 신호음이 녹음돼요');
  return () => {
    setCaption('');
    return response.blob();
  };
}

/** The app accepts only AAC. A browser that cannot encode it, such as Chromium on Linux, records a tone. */
export function createRecorderStandIn({ isPermissionDenied }) {
  const temporaryFiles = createTemporaryFiles();
  let finishRecording = null;

  return {
    async start() {
      if (isPermissionDenied) return 'denied';
      const hasAac = MediaRecorder.isTypeSupported(AAC_MIME_TYPE);
      try {
        finishRecording = await (hasAac ? startMicrophone() : startTone());
        return 'recording';
      } catch (error) {
        return error.name === 'NotAllowedError' ? 'denied' : 'failed';
      }
    },
    async stop() {
      const recording = finishRecording?.();
      finishRecording = null;
      const blob = await recording;
      if (!blob?.size) return null;
      return { uri: temporaryFiles.addFile(blob), mimeType: MIME_TYPE };
    },
    deleteTemporaryFiles: temporaryFiles.deleteFiles,
  };
}
