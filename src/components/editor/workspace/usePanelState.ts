import { useState } from 'react';

import { useWorkspace } from './workspaceContext';

/** Like `useState`, but the value outlasts the panel until the editor closes. `key` is unique in the app. */
export function usePanelState<Value>(
  key: string,
  initialValue: Value,
): [Value, (value: Value) => void] {
  const { panelStates } = useWorkspace().getInitialState();
  const [value, setValue] = useState(() => (panelStates.get(key) ?? initialValue) as Value);

  // The write is not an effect, because the same tap can close the panel.
  function storeValue(nextValue: Value): void {
    panelStates.set(key, nextValue);
    setValue(nextValue);
  }

  return [value, storeValue];
}
