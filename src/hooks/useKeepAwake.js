import { useEffect } from 'react';
import { useServices } from './useServices';

/** Keeps the display on while `isActive`. `tag` separates the screens that ask for it. */
export function useKeepAwake(tag, isActive) {
  const { keepAwake } = useServices();
  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    keepAwake.activate(tag);
    return () => {
      keepAwake.deactivate(tag);
    };
  }, [keepAwake, tag, isActive]);
}
