const DEFAULT_SERVER_URL = 'http://localhost:8000';

/**
 * Reads the preview's URL parameters:
 * - `device=<name>` gives the tab its own storage, like a second phone.
 * - `server=<url>` is the API's address.
 * - `voice=missing` is a phone with no Korean voice.
 * - `permissions=denied` refuses the camera, photos and microphone.
 * - `audio=short` ends each utterance and sound almost at once.
 */
export function parsePreviewParameters(search) {
  const parameters = new URLSearchParams(search);
  return {
    deviceName: parameters.get('device') || 'phone',
    serverUrl: parameters.get('server') || DEFAULT_SERVER_URL,
    isVoiceMissing: parameters.get('voice') === 'missing',
    isPermissionDenied: parameters.get('permissions') === 'denied',
    isAudioShort: parameters.get('audio') === 'short',
  };
}
