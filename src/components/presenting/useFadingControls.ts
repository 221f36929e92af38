import { useEffect, useState } from 'react';

const VISIBLE_DURATION_MS = 4000;

/** Controls that are visible at first, and hide when they have not been used for a while. */
export function useFadingControls(isPinned: boolean) {
  // A new object restarts the timeout.
  const [state, setState] = useState({ isVisible: true });

  useEffect(() => {
    if (!state.isVisible || isPinned) return;
    const timeoutId = setTimeout(() => setState({ isVisible: false }), VISIBLE_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [state, isPinned]);

  return {
    areVisible: state.isVisible,
    showControls: () => setState({ isVisible: true }),
    toggleControls: () => setState(({ isVisible }) => ({ isVisible: !isVisible })),
  };
}
