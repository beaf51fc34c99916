import {
  createContext,
  useContext,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';

export const SelectionContext = createContext(null);
export const SelectionScopeContext = createContext(null);

/** The app's selection controller. */
export function useSelection() {
  return useContext(SelectionContext);
}

/** Registers the View that takes the returned `ref` in the enclosing scope. */
export function useSelectionTarget({
  onSelect,
  scanGroup,
  isPlainTouch,
  disabled,
}) {
  const controller = useSelection();
  const scope = useContext(SelectionScopeContext);
  const ref = useRef(null);
  const onSelectRef = useRef(onSelect);
  const [isPressed, setPressed] = useState(false);

  useLayoutEffect(() => {
    onSelectRef.current = onSelect;
  });

  useLayoutEffect(() => {
    if (disabled) {
      return undefined;
    }
    return controller.addTarget(scope, {
      getRect: () => ref.current.getBoundingClientRect(),
      select: () => onSelectRef.current?.(),
      setPressed,
      scanGroup,
      isPlainTouch,
    });
  }, [controller, scope, scanGroup, isPlainTouch, disabled]);

  return { ref, isPressed };
}
