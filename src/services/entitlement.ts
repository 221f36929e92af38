import type { Tier } from '../model/limits';

/** Times are milliseconds since the epoch. */
export interface Entitlement {
  tier: Tier;
  expiresAt?: number;
  lastCheckedAt: number;
}

/** `getEntitlement` and `restore` reject when the subscription service is unreachable. */
export interface EntitlementService {
  isPurchaseAvailable: boolean;
  getEntitlement(): Promise<Entitlement>;
  purchase(): Promise<Entitlement | 'unavailable'>;
  restore(): Promise<Entitlement>;
}
