import { useCallback, useRef } from 'react';
import { useSelector } from 'react-redux';
import { selectActiveStudentId } from '../state/account';
import { useServices } from './useServices';

/**
 * Returns `speakTile({label, voiceRef})`, which plays the tile's recorded clip, or
 * speaks its label when there is no clip on this device. A new call interrupts the last.
 */
export function useSpeakTile() {
  const { speech, sound, media } = useServices();
  const studentId = useSelector(selectActiveStudentId);
  const callCountRef = useRef(0);

  return useCallback(
    async ({ label, voiceRef }) => {
      callCountRef.current += 1;
      const callIndex = callCountRef.current;
      const isLatest = () => callCountRef.current === callIndex;
      if (voiceRef) {
        speech.stop();
        const uri = await media.getDisplayUri(studentId, voiceRef);
        const hasPlayed =
          uri && isLatest() && (await sound.play({ uri })) !== 'failed';
        if (hasPlayed || !isLatest()) {
          return;
        }
      }
      speech.speak(label);
      sound.stop();
    },
    [speech, sound, media, studentId],
  );
}
