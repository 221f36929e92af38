import { useEffect, useRef, useState } from 'react';

import { testConnection } from '../../api/connectionTest';
import { useServices } from '../../context/appContext';
import { runWithScreenAwake } from '../../services/keepAwake';
import type { ModelClient, LlmFailure } from '../../services/modelClient';

export type ConnectionState =
  { status: 'idle' | 'testing' | 'connected' } | { status: 'failed'; failure: LlmFailure };

export function useConnectionTest() {
  const { keepAwake } = useServices();
  const [state, setState] = useState<ConnectionState>({ status: 'idle' });
  const controllerRef = useRef<AbortController>(undefined);
  useEffect(() => () => controllerRef.current?.abort(), []);

  /** Cancels a running test, and forgets a result that no longer describes the settings. */
  function resetTest() {
    controllerRef.current?.abort();
    setState({ status: 'idle' });
  }

  async function startTest(client: ModelClient) {
    controllerRef.current?.abort();
    const controller = new AbortController();
    controllerRef.current = controller;
    setState({ status: 'testing' });
    const failure = await runWithScreenAwake(keepAwake, () =>
      testConnection(client, controller.signal),
    );
    if (!controller.signal.aborted)
      setState(failure ? { status: 'failed', failure } : { status: 'connected' });
  }

  return { state, startTest, resetTest };
}
