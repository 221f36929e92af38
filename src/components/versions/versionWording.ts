import type { Change } from '../../model/comparison/changes';
import { formatCount } from '../../model/wording/wording';
import type {
  ChangeCounts,
  VersionHeader,
  VersionKind,
  VersionSummary,
} from '../../storage/versions/version';
import { formatDate, isSameDay, isYesterday } from '../library/formatUpdatedTime';

const TIME_FORMAT = new Intl.DateTimeFormat('en-GB', { hour: '2-digit', minute: '2-digit' });

/** A kind without a title is shown by its time. */
const KIND_TITLES: Partial<Record<VersionKind, string>> = {
  import: 'Imported',
  export: 'Exported',
  merge: 'The file used for the update',
  beforeMerge: 'Before the update from a file',
  beforeRows: 'Before importing rows',
  beforeRestore: 'Before restoring a version',
  beforeAgent: "Before an agent's run",
};

const COUNTED_KINDS: readonly Change['kind'][] = ['added', 'changed', 'deleted'];

export interface VersionDay {
  title: string;
  versions: VersionSummary[];
}

/** "3 added, 1 changed, 2 views rearranged". */
function formatChangeCounts(counts: ChangeCounts): string {
  const phrases = COUNTED_KINDS.filter((kind) => counts[kind] > 0).map(
    (kind) => `${counts[kind].toLocaleString('en-GB')} ${kind}`,
  );
  if (counts.layout > 0) phrases.push(`${formatCount(counts.layout, 'view')} rearranged`);
  return phrases.join(', ') || 'No changes';
}

function formatDay(time: number, now: number): string {
  if (isSameDay(time, now)) return 'Today';
  return isYesterday(time, now) ? 'Yesterday' : formatDate(time, now);
}

/** Undefined for a version that has only its time. */
export function getVersionTitle({ name, kind }: VersionHeader): string | undefined {
  return name ?? KIND_TITLES[kind];
}

/** "9 Jan, 14:05". */
export function formatVersionTime({ createdAt }: VersionHeader, now: number): string {
  return `${formatDate(createdAt, now)}, ${TIME_FORMAT.format(createdAt)}`;
}

/** The two lines of a row, which stands under the heading of its day. */
export function describeVersion(version: VersionSummary): { title: string; detail: string } {
  const { createdAt, changeCounts, fileName } = version;
  const time = TIME_FORMAT.format(createdAt);
  const title = getVersionTitle(version);
  const content = changeCounts
    ? formatChangeCounts(changeCounts)
    : (fileName ?? 'Earliest version');
  return title === undefined
    ? { title: time, detail: content }
    : { title, detail: `${time} · ${content}` };
}

/** Keeps the order of `versions`, so a day can recur after the clock was set back. */
export function groupVersionsByDay(versions: readonly VersionSummary[], now: number): VersionDay[] {
  const days: VersionDay[] = [];
  for (const version of versions) {
    const title = formatDay(version.createdAt, now);
    const day = days.at(-1);
    if (day?.title === title) day.versions.push(version);
    else days.push({ title, versions: [version] });
  }
  return days;
}
