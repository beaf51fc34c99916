import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectActiveStudent } from '../state/account';
import { selectMediaStatus } from '../state/media';
import { useServices } from './useServices';

/** A displayable address for a `media:` reference; null until its file is on the device. */
export function useMediaUri(mediaRef, studentId) {
  const { media } = useServices();
  const ownerId = useSelector(
    state => studentId ?? selectActiveStudent(state)?.id,
  );
  const status = useSelector(state => selectMediaStatus(state, mediaRef));
  const [loaded, setLoaded] = useState(null);

  useEffect(() => {
    let isCurrent = true;
    media.getDisplayUri(ownerId, mediaRef).then(uri => {
      if (isCurrent) {
        setLoaded({ mediaRef, uri });
      }
    });
    return () => {
      isCurrent = false;
    };
  }, [media, ownerId, mediaRef, status]);

  return loaded?.mediaRef === mediaRef ? loaded.uri : null;
}
