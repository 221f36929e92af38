const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

const DAY_FORMAT = new Intl.DateTimeFormat('en-GB', { day: 'numeric', month: 'short' });
const DATE_FORMAT = new Intl.DateTimeFormat('en-GB', {
  day: 'numeric',
  month: 'short',
  year: 'numeric',
});

/** Completes "Updated ...". A time in the future, after the clock was set back, shows its date. */
export function formatUpdatedTime(updatedAt: number, now: number): string {
  const elapsedMs = now - updatedAt;
  const date = new Date(updatedAt);
  const today = new Date(now);
  const yesterday = new Date(today.getFullYear(), today.getMonth(), today.getDate() - 1);

  if (Math.abs(elapsedMs) < MINUTE_MS) return 'just now';
  if (elapsedMs > 0 && elapsedMs < HOUR_MS) return `${Math.floor(elapsedMs / MINUTE_MS)} min ago`;
  if (elapsedMs > 0 && date.toDateString() === today.toDateString())
    return `${Math.floor(elapsedMs / HOUR_MS)} h ago`;
  if (date.toDateString() === yesterday.toDateString()) return 'yesterday';
  return (date.getFullYear() === today.getFullYear() ? DAY_FORMAT : DATE_FORMAT).format(date);
}
