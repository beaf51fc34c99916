import { createObservableState } from './observableState';
import { activateKoreanVoice } from './speechVoices';

/** Engine rates, on a scale where 0.5 is the voice's normal speed. */
const ENGINE_RATES = { slow: 0.4, normal: 0.5, fast: 0.56 };
const SLOW_RATE_FACTOR = 0.8;
const BASE_TIMEOUT_MS = 5000;
const TIMEOUT_PER_CHARACTER_MS = 600;

/**
 * Runs commands one at a time. A command starts synchronously when the queue is
 * idle, so that speech begins before the tap's re-render. Commands must not reject.
 */
function createCommandQueue() {
  const commands = [];
  return async function enqueueCommand(command) {
    commands.push(command);
    if (commands.length > 1) return;
    while (commands.length > 0) {
      await commands[0]();
      commands.shift();
    }
  };
}

/** Speaks one utterance at a time, with an offline Korean voice or not at all. */
export function createSpeechService(device) {
  const { getState, updateState, subscribe } = createObservableState({
    voiceStatus: 'checking',
    isSpeaking: false,
    text: null,
  });
  const enqueueCommand = createCommandQueue();
  let speechRate = 'normal';
  let engineRate = null;
  let isEngineBusy = false;
  let current = null;

  function settleUtterance(result) {
    clearTimeout(current?.timeoutId);
    current?.resolve(result);
    current = null;
  }

  function finishUtterance(utterance, result) {
    if (utterance !== current) return;
    settleUtterance(result);
    updateState({
      isSpeaking: false,
      text: result === 'noVoice' ? utterance.text : null,
    });
    if (result === 'failed') {
      enqueueCommand(stopEngine);
      refreshVoices();
    }
  }

  async function stopEngine() {
    if (!isEngineBusy) return;
    isEngineBusy = false;
    // stop rejects only when the engine is not running, and then it is silent already.
    await device.stop().catch(() => {});
  }

  async function startUtterance(utterance) {
    if (getState().voiceStatus !== 'ready') {
      finishUtterance(utterance, 'noVoice');
      return;
    }
    try {
      if (isEngineBusy) {
        // The engine keeps the order, and its reply would arrive after the tap's re-render.
        // One microtask lets a call from the same event replace this utterance.
        stopEngine();
        await Promise.resolve();
      }
      if (engineRate !== utterance.rate) await setEngineRate(utterance.rate);
      if (utterance !== current) return;
      isEngineBusy = true;
      utterance.id = await device.speak(utterance.text);
    } catch {
      finishUtterance(utterance, 'failed');
    }
  }

  async function setEngineRate(rate) {
    await device.setRate(rate);
    engineRate = rate;
  }

  async function checkVoices() {
    const hasVoice = await activateKoreanVoice(device).catch(() => false);
    // A change of engine resets its rate.
    engineRate = null;
    const voiceStatus = hasVoice ? 'ready' : 'missing';
    if (voiceStatus !== getState().voiceStatus) updateState({ voiceStatus });
  }

  /** Lists the installed voices again, and resolves to the new voiceStatus. */
  function refreshVoices() {
    return new Promise(resolve => {
      enqueueCommand(async () => {
        await checkVoices();
        resolve(getState().voiceStatus);
      });
    });
  }

  /** Resolves to 'finished', 'interrupted', 'failed' or 'noVoice'. Never rejects. */
  function speak(text, { isSlow = false, rate = speechRate } = {}) {
    settleUtterance('interrupted');
    return new Promise(resolve => {
      const utterance = {
        text,
        rate: ENGINE_RATES[rate] * (isSlow ? SLOW_RATE_FACTOR : 1),
        resolve,
        // Some engines never report the end of an utterance.
        timeoutId: setTimeout(
          () => finishUtterance(utterance, 'failed'),
          BASE_TIMEOUT_MS + text.length * TIMEOUT_PER_CHARACTER_MS,
        ),
      };
      current = utterance;
      enqueueCommand(() => startUtterance(utterance));
      if (utterance === current) updateState({ isSpeaking: true, text });
    });
  }

  function stop() {
    settleUtterance('interrupted');
    enqueueCommand(stopEngine);
    if (getState().text !== null) {
      updateState({ isSpeaking: false, text: null });
    }
  }

  // Queued, because the event can arrive before device.speak resolves to its id.
  device.subscribeToResults(({ utteranceId, result }) =>
    enqueueCommand(() => {
      if (current?.id !== utteranceId) return;
      isEngineBusy = false;
      finishUtterance(current, result);
    }),
  );
  device.subscribeToVoiceChanges(refreshVoices);
  refreshVoices();

  return {
    speak,
    stop,
    setRate(rate) {
      speechRate = rate;
    },
    getState,
    subscribe,
    refreshVoices,
    /** Opens the system's voice installer. Resolves to false where there is none. */
    requestVoiceInstall: () => device.requestVoiceInstall().catch(() => false),
  };
}
