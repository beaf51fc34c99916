import { createTemporaryFiles } from './temporaryFiles';

const MIME_TYPE = 'audio/mp4';
const AAC_MIME_TYPE = `${MIME_TYPE};codecs=mp4a.40.2`;

/** Records AAC like the phone. Chromium on Linux has no AAC encoder and records Opus. */
export function createRecorderStandIn({ isPermissionDenied }) {
  const temporaryFiles = createTemporaryFiles();
  let mediaRecorder = null;

  return {
    async start() {
      if (isPermissionDenied) return 'denied';
      try {
        const stream = await navigator.mediaDevices.getUserMedia({
          audio: true,
        });
        const hasAac = MediaRecorder.isTypeSupported(AAC_MIME_TYPE);
        mediaRecorder = new MediaRecorder(stream, {
          mimeType: hasAac ? AAC_MIME_TYPE : MIME_TYPE,
        });
        mediaRecorder.start();
        return 'recording';
      } catch (error) {
        return error.name === 'NotAllowedError' ? 'denied' : 'failed';
      }
    },
    async stop() {
      if (!mediaRecorder) return null;
      const activeRecorder = mediaRecorder;
      mediaRecorder = null;
      const blob = await new Promise(resolve => {
        activeRecorder.ondataavailable = event => resolve(event.data);
        activeRecorder.stop();
      });
      activeRecorder.stream.getTracks().forEach(track => track.stop());
      if (blob.size === 0) return null;
      return { uri: temporaryFiles.addFile(blob), mimeType: MIME_TYPE };
    },
    deleteTemporaryFiles: temporaryFiles.deleteFiles,
  };
}
