import type { Finding } from '../../model/checks/finding';
import { CHECKS } from '../../model/checks/runChecks';
import type { EditorStore } from './editorStore';

/** The pause in editing after which the checks run again. */
const CHECK_DELAY_MS = 300;

export interface FindingsState {
  findings: Finding[];
  /** An `outdated` finding can name a record that no longer exists. */
  status: 'unchecked' | 'outdated' | 'current';
}

export interface FindingsStore {
  getState(): FindingsState;
  subscribe(listener: () => void): () => void;
}

/**
 * Keeps an editor's findings up to date while it has subscribers. Each rule runs in a task of its
 * own, and an edit cancels the run.
 */
export function createFindingsStore(editor: EditorStore): FindingsStore {
  const listeners = new Set<() => void>();
  let state: FindingsState = { findings: [], status: 'unchecked' };
  let checkedModel = editor.getState().model;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let unsubscribeFromEditor: (() => void) | undefined;

  function setState(nextState: FindingsState): void {
    state = nextState;
    listeners.forEach((listener) => listener());
  }

  function runCheck(checkIndex: number, earlierFindings: Finding[]): void {
    const { model } = editor.getState();
    const check = CHECKS[checkIndex];
    if (check) {
      const findings = earlierFindings.concat(check(model));
      timer = setTimeout(() => runCheck(checkIndex + 1, findings), 0);
      return;
    }
    checkedModel = model;
    setState({ findings: earlierFindings, status: 'current' });
  }

  function scheduleChecks(delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(() => runCheck(0, []), delayMs);
    if (state.status === 'current') setState({ ...state, status: 'outdated' });
  }

  function startWatching(): void {
    unsubscribeFromEditor = editor.subscribe(({ model }, previous) => {
      if (model !== previous.model) scheduleChecks(CHECK_DELAY_MS);
    });
    if (state.status !== 'current' || checkedModel !== editor.getState().model) scheduleChecks(0);
  }

  function stopWatching(): void {
    unsubscribeFromEditor?.();
    clearTimeout(timer);
  }

  return {
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      if (listeners.size === 1) startWatching();
      return () => {
        listeners.delete(listener);
        if (listeners.size === 0) stopWatching();
      };
    },
  };
}
