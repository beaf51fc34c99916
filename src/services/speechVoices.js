const KOREAN_LANGUAGE_TAG = /^(ko|kor)([-_]|$)/i;
// Google's engine may synthesize these voices on a server, whatever their flags say.
const NETWORK_VOICE_ID = /-(language|network)$/;
// Apple's Eloquence voices sound robotic, yet report the same quality as its default voice.
const ROBOTIC_VOICE_ID = /\.eloquence\./;

function isOfflineKoreanVoice(voice) {
  return (
    KOREAN_LANGUAGE_TAG.test(voice.language) &&
    !voice.networkConnectionRequired &&
    !voice.notInstalled &&
    !NETWORK_VOICE_ID.test(voice.id)
  );
}

function getVoiceScore(voice) {
  return ROBOTIC_VOICE_ID.test(voice.id) ? 0 : voice.quality;
}

async function findBestVoice(device) {
  // listVoices rejects when the engine refuses this app, which leaves no usable voice.
  const voices = await device.listVoices().catch(() => []);
  return voices
    .filter(isOfflineKoreanVoice)
    .sort((first, second) => getVoiceScore(second) - getVoiceScore(first))[0];
}

/** Activates the best offline Korean voice. Resolves to false when there is none. */
export async function activateKoreanVoice(device) {
  let voice = await findBestVoice(device);
  if (!voice && (await device.selectFallbackEngine())) {
    voice = await findBestVoice(device);
  }
  if (!voice) return false;
  await device.setVoice(voice.id);
  return true;
}
