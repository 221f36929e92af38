import { getEffectiveTier } from './entitlementCache';

const DAY_MS = 86_400_000;
const CHECKED_AT = Date.UTC(2027, 0, 10);

it.each([
  ['7 days after the last check', { now: CHECKED_AT + 7 * DAY_MS }, 'pro'],
  ['past the 7 days', { now: CHECKED_AT + 7 * DAY_MS + 1 }, 'free'],
  ['at the expiry time', { now: CHECKED_AT + DAY_MS, expiresAt: CHECKED_AT + DAY_MS }, 'free'],
  ['with the clock set back by an hour', { now: CHECKED_AT - DAY_MS / 24 }, 'pro'],
  ['with the clock set back by a year', { now: CHECKED_AT - 365 * DAY_MS }, 'free'],
  [
    'with the clock set back before a known expiry',
    { now: CHECKED_AT - 2 * DAY_MS, expiresAt: CHECKED_AT - DAY_MS },
    'free',
  ],
])('resolves a cached Pro entitlement %s', (_, { now, expiresAt }, expectedTier) => {
  expect(getEffectiveTier({ tier: 'pro', expiresAt, lastCheckedAt: CHECKED_AT }, now)).toBe(
    expectedTier,
  );
});
