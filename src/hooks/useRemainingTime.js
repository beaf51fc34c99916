import { useLayoutEffect, useState } from 'react';
import { getRemainingMs } from '../domain/timer';
import { useIsScreenActive } from './useIsScreenActive';

const SECOND_MS = 1000;

/** The timer's remaining milliseconds. It renders again on each whole second while visible. */
export function useRemainingTime(timer) {
  const isActive = useIsScreenActive();
  const [nowMs, setNowMs] = useState(Date.now);

  useLayoutEffect(() => {
    if (!isActive || timer.status !== 'running') {
      return undefined;
    }
    let timeoutId;
    function handleTick() {
      setNowMs(Date.now());
      const remainingMs = getRemainingMs(timer, Date.now());
      timeoutId = setTimeout(handleTick, remainingMs % SECOND_MS || SECOND_MS);
    }
    handleTick();
    return () => clearTimeout(timeoutId);
  }, [timer, isActive]);

  return getRemainingMs(timer, nowMs);
}
