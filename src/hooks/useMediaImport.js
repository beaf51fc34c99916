import { useEffect, useRef, useState } from 'react';
import { useSelector } from 'react-redux';
import { isMediaRef } from '../domain/mediaRefs';
import { selectSettings } from '../state/settings';
import { useServices } from './useServices';

export function useMediaConsent(studentId) {
  return useSelector(state => selectSettings(state, studentId).mediaConsent);
}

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

/**
 * `importPhoto('library' | 'camera')` stores a photo and calls `onImport({mediaRef, aspectRatio})`.
 * Otherwise `errorKind` is the picker's status or the MediaError's kind.
 */
export function usePhotoImport(studentId, onImport) {
  const { media, photoPicker } = useServices();
  const [busySource, setBusySource] = useState(null);
  const [errorKind, setErrorKind] = useState(null);

  async function importPhoto(source) {
    setErrorKind(null);
    setBusySource(source);
    try {
      const { status, uri, width, height } = await photoPicker.pickPhoto({
        source,
      });
      if (status === 'picked') {
        const mediaRef = await media.importFile({ studentId, uri });
        onImport({ mediaRef, aspectRatio: width / height });
      } else if (status !== 'cancelled') {
        setErrorKind(status);
      }
    } catch (error) {
      setErrorKind(error.kind ?? 'invalid');
    } finally {
      await photoPicker.deleteTemporaryFiles();
      setBusySource(null);
    }
  }

  return { importPhoto, busySource, errorKind };
}
