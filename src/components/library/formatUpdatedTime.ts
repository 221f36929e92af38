const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

const DAY_FORMAT = new Intl.DateTimeFormat('en-GB', { day: 'numeric', month: 'short' });
const DATE_FORMAT = new Intl.DateTimeFormat('en-GB', {
  day: 'numeric',
  month: 'short',
  year: 'numeric',
});

export function isSameDay(first: number, second: number): boolean {
  return new Date(first).toDateString() === new Date(second).toDateString();
}

export function isYesterday(time: number, now: number): boolean {
  const today = new Date(now);
  const yesterday = new Date(today.getFullYear(), today.getMonth(), today.getDate() - 1);
  return isSameDay(time, yesterday.getTime());
}

/** "9 Jan", with the year when it is not the current one. */
export function formatDate(time: number, now: number): string {
  const isThisYear = new Date(time).getFullYear() === new Date(now).getFullYear();
  return (isThisYear ? DAY_FORMAT : DATE_FORMAT).format(time);
}

/** Completes "Updated ...". A time in the future, after the clock was set back, shows its date. */
export function formatUpdatedTime(updatedAt: number, now: number): string {
  const elapsedMs = now - updatedAt;
  if (Math.abs(elapsedMs) < MINUTE_MS) return 'just now';
  if (elapsedMs > 0 && elapsedMs < HOUR_MS) return `${Math.floor(elapsedMs / MINUTE_MS)} min ago`;
  if (elapsedMs > 0 && isSameDay(updatedAt, now)) return `${Math.floor(elapsedMs / HOUR_MS)} h ago`;
  return isYesterday(updatedAt, now) ? 'yesterday' : formatDate(updatedAt, now);
}
