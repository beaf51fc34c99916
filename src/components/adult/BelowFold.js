import { useDeferredValue } from 'react';

/** Mounts `children` after the screen's first frame, for content that a phone shows only on scrolling. */
export default function BelowFold({ children }) {
  return useDeferredValue(true, false) ? children : null;
}
