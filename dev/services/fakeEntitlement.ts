import type { Entitlement, EntitlementService } from '../../src/services/entitlement';
import type { DevControls } from '../devControls';

export function createFakeEntitlementService(controls: DevControls): EntitlementService {
  async function getEntitlement(): Promise<Entitlement> {
    const { tier, expiresAt, isEntitlementFailing } = controls.getState();
    if (isEntitlementFailing) throw new Error('isEntitlementFailing is set');
    return { tier, expiresAt, lastCheckedAt: Date.now() };
  }
  return {
    isPurchaseAvailable: false,
    getEntitlement,
    restore: getEntitlement,
    purchase: async () => 'unavailable',
  };
}
