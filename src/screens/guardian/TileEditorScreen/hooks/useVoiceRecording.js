import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '../../../../hooks/useServices';

export const MAX_RECORDING_SECONDS = 10;

/**
 * Records a clip of up to MAX_RECORDING_SECONDS and calls `onRecord(mediaRef)`.
 * `status` is 'idle', 'starting', 'recording' or 'saving'. Leaving the screen discards a recording.
 */
export function useVoiceRecording(studentId, onRecord) {
  const { media, recorder, sound, speech } = useServices();
  const navigation = useNavigation();
  const [status, setStatus] = useState('idle');
  const [remainingSeconds, setRemainingSeconds] = useState(0);
  const [errorKind, setErrorKind] = useState(null);

  const discardRecording = useCallback(async () => {
    sound.stop();
    await recorder.stop();
    await recorder.deleteTemporaryFiles();
    setStatus('idle');
  }, [recorder, sound]);

  async function startRecording() {
    speech.stop();
    sound.stop();
    setErrorKind(null);
    setStatus('starting');
    const result = await recorder.start();
    if (result !== 'recording') {
      setErrorKind(result);
      setStatus('idle');
    } else if (navigation.isFocused()) {
      setRemainingSeconds(MAX_RECORDING_SECONDS);
      setStatus('recording');
    } else {
      await discardRecording();
    }
  }

  async function finishRecording() {
    setStatus('saving');
    try {
      const clip = await recorder.stop();
      if (clip) {
        onRecord(await media.importFile({ studentId, uri: clip.uri }));
      } else {
        setErrorKind('failed');
      }
    } catch (error) {
      setErrorKind(error.kind ?? 'failed');
    } finally {
      await recorder.deleteTemporaryFiles();
      setStatus('idle');
    }
  }

  const handleTimeout = useEffectEvent(finishRecording);
  useEffect(() => {
    if (status !== 'recording') {
      return undefined;
    }
    const interval = setInterval(
      () => setRemainingSeconds(seconds => seconds - 1),
      1000,
    );
    const timeout = setTimeout(
      () => handleTimeout(),
      MAX_RECORDING_SECONDS * 1000,
    );
    return () => {
      clearInterval(interval);
      clearTimeout(timeout);
    };
  }, [status]);

  useFocusEffect(useCallback(() => discardRecording, [discardRecording]));

  return {
    status,
    remainingSeconds,
    errorKind,
    startRecording,
    finishRecording,
  };
}
