import { useSyncExternalStore } from 'react';
import { useServices } from './useServices';

export function useSpeechState() {
  const { speech } = useServices();
  return useSyncExternalStore(speech.subscribe, speech.getState);
}

/** Unlike `useSpeechState`, this does not render again on each utterance. */
export function useVoiceStatus() {
  const { speech } = useServices();
  return useSyncExternalStore(
    speech.subscribe,
    () => speech.getState().voiceStatus,
  );
}
