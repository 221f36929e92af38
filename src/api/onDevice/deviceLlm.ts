import { z } from 'zod';

import { logError } from '../../logging/log';

const FAILURE_SCHEMA = z.discriminatedUnion('code', [
  z.object({ code: z.enum(['interrupted', 'copyFailed', 'notGguf', 'incomplete', 'missing']) }),
  z.object({ code: z.literal('httpError'), status: z.number() }),
  z.object({ code: z.literal('noSpace'), missingByteCount: z.number() }),
]);

export const DEVICE_LLM_SCHEMA = z.object({
  id: z.uuid(),
  name: z.string(),
  /** Absent for a picked file. */
  url: z.string().optional(),
  status: z.enum(['downloading', 'paused', 'copying', 'failed', 'ready']),
  /** Absent until the server has stated it. */
  byteCount: z.number().optional(),
  writtenByteCount: z.number(),
  resumeData: z.string().optional(),
  failure: FAILURE_SCHEMA.optional(),
});

export type DeviceLlm = z.infer<typeof DEVICE_LLM_SCHEMA>;
export type DeviceLlmFailure = z.infer<typeof FAILURE_SCHEMA>;

/** File names come from the id, so no text from a server or a user becomes a path. */
export function getFileName(llmId: string): string {
  return `${llmId}.gguf`;
}

/** A file has this name until it has been verified. */
export function getPartialFileName(llmId: string): string {
  return `${llmId}.part`;
}

export function formatLlmName(fileName: string): string {
  return fileName.replace(/\.gguf$/i, '') || 'Model';
}

/** The last path segment of `url` that names a GGUF file, or else its host. */
export function getNameFromUrl(url: string): string {
  const { pathname, hostname } = new URL(url);
  const segment = pathname.split('/').findLast((name) => /\.gguf$/i.test(name)) ?? hostname;
  try {
    return formatLlmName(decodeURIComponent(segment));
  } catch (error) {
    logError("Decoding a model's address failed", error);
    return formatLlmName(segment);
  }
}
