import { useContext, useLayoutEffect, useState } from 'react';
import { SelectionScopeContext, useSelection } from '../../hooks/useSelection';
import { createScope } from '../../input/targetRegistry';

/** While `isOpen`, only the controls inside the innermost scope take input. */
export default function SelectionScope({ isOpen = true, children }) {
  const controller = useSelection();
  const parent = useContext(SelectionScopeContext);
  const [scope] = useState(() => createScope(parent ? parent.depth + 1 : 0));

  useLayoutEffect(
    () => (isOpen ? controller.openScope(scope) : undefined),
    [controller, scope, isOpen],
  );

  return (
    <SelectionScopeContext value={scope}>{children}</SelectionScopeContext>
  );
}
