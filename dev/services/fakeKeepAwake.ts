import type { KeepAwakeService } from '../../src/services/keepAwake';

export function createFakeKeepAwake(): KeepAwakeService & { getLockCount(): number } {
  const locks = new Set<symbol>();
  return {
    getLockCount: () => locks.size,
    acquireLock() {
      const lock = Symbol();
      locks.add(lock);
      return () => void locks.delete(lock);
    },
  };
}
