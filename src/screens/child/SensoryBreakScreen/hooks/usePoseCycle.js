import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { SOUNDS } from '../../../../assets/sounds';
import { useServices } from '../../../../hooks/useServices';
import { selectSettings } from '../../../../state/settings';

/** Leaves time for the break's own spoken line before the first pose. */
const INTRODUCTION_MS = 2500;
const INTRODUCTION_INDEX = -1;

/** Cycles through `poses` while `isActive`. Returns the pose, or null during the introduction. */
export function usePoseCycle(poses, isActive) {
  const { speech, sound } = useServices();
  const isScanning = useSelector(
    state => selectSettings(state).access === 'switchScan',
  );
  const [index, setIndex] = useState(INTRODUCTION_INDEX);
  const pose =
    index === INTRODUCTION_INDEX ? null : poses[index % poses.length];
  // Scanning waits for audio, so a switch user hears one round and can then leave.
  const isNarrated = !isScanning || index < poses.length;

  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    if (pose && isNarrated) {
      speech.speak(pose.text, { isSlow: true });
      if (pose.sound && !isScanning) {
        sound.play(SOUNDS[pose.sound], { isOverlapping: true });
      }
    }
    const timeoutId = setTimeout(
      () => setIndex(index + 1),
      pose?.durationMs ?? INTRODUCTION_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [speech, sound, index, pose, isActive, isNarrated, isScanning]);

  return pose;
}
