import { MERGE_BASE_KINDS, type VersionHeader } from './version';

export const RECENT_VERSION_COUNT = 50;

const getLocalDay = ({ createdAt }: VersionHeader) => new Date(createdAt).toDateString();

/**
 * Named versions and merge bases always stay. Of the others, the latest RECENT_VERSION_COUNT stay,
 * and the last of each day. The current time plays no part, so a wrong clock drops nothing.
 * `versions` is ordered oldest first.
 */
export function findExpiredVersions(versions: readonly VersionHeader[]): VersionHeader[] {
  const automaticVersions = versions.filter(
    ({ kind, name }) => name === undefined && !MERGE_BASE_KINDS.includes(kind),
  );
  const lastVersionByDay = new Map(
    automaticVersions.map((version) => [getLocalDay(version), version]),
  );
  return automaticVersions
    .slice(0, -RECENT_VERSION_COUNT)
    .filter((version) => lastVersionByDay.get(getLocalDay(version)) !== version);
}
