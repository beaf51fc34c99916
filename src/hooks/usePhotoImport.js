import { useState } from 'react';
import { useServices } from './useServices';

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
