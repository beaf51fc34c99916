import { useEffect, useRef } from 'react';
import { isMediaRef } from '../domain/mediaRefs';
import { useServices } from './useServices';

/** On unmount, deletes each file that `mediaRef` has named and that no saved record refers to. */
export function useMediaCleanup(studentId, mediaRef) {
  const { media } = useServices();
  const seenRefs = useRef(new Set());

  useEffect(() => {
    if (isMediaRef(mediaRef)) {
      seenRefs.current.add(mediaRef);
    }
  }, [mediaRef]);

  useEffect(() => {
    const refs = seenRefs.current;
    return () => refs.forEach(ref => media.remove(studentId, ref));
  }, [media, studentId]);
}
