import { FREE_MAX_ELEMENT_COUNT } from '../../../model/limits';
import { formatCount } from '../../../model/wording/wording';
import type { SaveStatus } from '../../../stores/library/canvasSession';

const SAVE_STATUS_LABELS: Record<SaveStatus, string> = {
  memoryOnly: 'Not saved',
  saving: 'Saving…',
  saved: 'Saved',
  failed: 'Save failed',
};

interface CanvasStatus {
  saveStatus: SaveStatus;
  isReadOnly: boolean;
  elementCount: number;
  /** For a phone's header, which has no room for the free tier's whole count. */
  isCompact?: boolean;
}

/** "Saved · 13 elements", "Not saved · 13 of 25 elements". */
export function formatCanvasStatus({
  saveStatus,
  isReadOnly,
  elementCount,
  isCompact,
}: CanvasStatus): string {
  const label =
    isReadOnly && saveStatus !== 'failed' ? 'Read-only' : SAVE_STATUS_LABELS[saveStatus];
  const count =
    saveStatus === 'memoryOnly'
      ? `${elementCount} of ${FREE_MAX_ELEMENT_COUNT}${isCompact ? '' : ' elements'}`
      : formatCount(elementCount, 'element');
  return `${label} · ${count}`;
}

/** The view's name, after the save status where that needs attention. */
export function formatViewStatus(saveStatus: SaveStatus, viewName: string): string {
  const isAtRisk = saveStatus === 'memoryOnly' || saveStatus === 'failed';
  return isAtRisk ? `${SAVE_STATUS_LABELS[saveStatus]} · ${viewName}` : viewName;
}
