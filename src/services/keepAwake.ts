export interface KeepAwakeService {
  /** Suspends auto-lock until the returned function is called and no other lock is held. */
  acquireLock(): () => void;
}

export async function runWithScreenAwake<Result>(
  keepAwake: KeepAwakeService,
  task: () => Promise<Result>,
): Promise<Result> {
  const releaseLock = keepAwake.acquireLock();
  try {
    return await task();
  } finally {
    releaseLock();
  }
}
