import type { LlmFileService } from '../../services/llmFiles';
import { getErrorMessage } from '../failureError';
import {
  getFileName,
  getPartialFileName,
  type DeviceLlm,
  type DeviceLlmFailure,
} from './deviceLlm';
import { findGgufProblem, MAX_HEADER_BYTE_COUNT } from './gguf';

/** Disk space that a transfer must leave free, so that canvases can still be saved. */
const RESERVED_BYTE_COUNT = 200_000_000;

export function findSpaceFailure(
  files: LlmFileService,
  requiredByteCount: number,
): DeviceLlmFailure | undefined {
  const missingByteCount = requiredByteCount + RESERVED_BYTE_COUNT - files.getAvailableByteCount();
  return missingByteCount > 0 ? { code: 'noSpace', missingByteCount } : undefined;
}

/** expo-file-system states the HTTP status only in its error message. */
export function classifyDownloadError(error: unknown): DeviceLlmFailure {
  const status = /\bHTTP (\d{3})\b/.exec(getErrorMessage(error))?.[1];
  return status ? { code: 'httpError', status: Number(status) } : { code: 'interrupted' };
}

/** A dropped connection or a server fault leaves the bytes so far valid. */
export function isTransientFailure(failure: DeviceLlmFailure): boolean {
  return failure.code === 'interrupted' || (failure.code === 'httpError' && failure.status >= 500);
}

/** Checks the partial file's size against the expected one, and its content against its header. */
export async function findFileFailure(
  files: LlmFileService,
  llmId: string,
  expectedByteCount: number | undefined,
): Promise<DeviceLlmFailure | undefined> {
  const fileName = getPartialFileName(llmId);
  const byteCount = files.getByteCount(fileName) ?? 0;
  if (byteCount === 0) return { code: 'notGguf' };
  const prefix = await files.readPrefix(fileName, Math.min(byteCount, MAX_HEADER_BYTE_COUNT));
  const code = findGgufProblem(prefix, byteCount);
  if (code) return { code };
  return byteCount === (expectedByteCount ?? byteCount) ? undefined : { code: 'incomplete' };
}

/** The failure of a stored `llm` whose transfer was interrupted or whose file is missing, or undefined. */
export function findRestartFailure(
  files: LlmFileService,
  { id, status, byteCount }: DeviceLlm,
): DeviceLlmFailure | undefined {
  if (status === 'downloading') return { code: 'interrupted' };
  if (status === 'copying') return { code: 'copyFailed' };
  if (status === 'ready' && files.getByteCount(getFileName(id)) !== byteCount)
    return { code: 'missing' };
  return undefined;
}
