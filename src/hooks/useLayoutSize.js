import { useCallback, useLayoutEffect, useRef, useState } from 'react';

/**
 * Returns `[size, layoutProps]`. Spread `layoutProps` on a View; `size` is null
 * until that View is measured, which happens before its first paint.
 */
export function useLayoutSize() {
  const ref = useRef(null);
  const [size, setSize] = useState(null);

  const updateSize = useCallback(({ width, height }) => {
    // A covered screen reports an empty box; it keeps its last size.
    if (width === 0) {
      return;
    }
    const next = { width: Math.round(width), height: Math.round(height) };
    setSize(previous =>
      previous?.width === next.width && previous.height === next.height
        ? previous
        : next,
    );
  }, []);

  useLayoutEffect(() => {
    if (ref.current) {
      updateSize(ref.current.getBoundingClientRect());
    }
  }, [updateSize]);

  const onLayout = useCallback(
    event => updateSize(event.nativeEvent.layout),
    [updateSize],
  );
  return [size, { ref, onLayout }];
}
