import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { z } from 'zod';

import { logError, logRejection } from '../logging/log';
import type { IncomingFile } from '../services/files';
import { truncateText } from '../model/wording/wording';
import { validateSkillPack, type SkillPackContent } from './skillPack';

const FILE_FORMAT = 'lintel-skill-pack';
const FILE_VERSION = 1;
const MAX_FILE_KILOBYTE_COUNT = 256;
const MAX_REPORTED_ERROR_COUNT = 3;
const MAX_ERROR_LENGTH = 160;

const HEADER_SCHEMA = z.object({ format: z.literal(FILE_FORMAT), version: z.number() });

/** `reason` is in the user's words. */
export type SkillPackImport =
  { isOk: true; content: SkillPackContent } | { isOk: false; reason: string };

export function formatSkillPackFile(pack: SkillPackContent): string {
  const { name, description, suggestions, agents } = pack;
  const file = {
    format: FILE_FORMAT,
    version: FILE_VERSION,
    name,
    description,
    suggestions,
    agents,
  };
  return `${JSON.stringify(file, undefined, 2)}\n`;
}

function refuseImport(reason: string): SkillPackImport {
  return { isOk: false, reason };
}

function parseSkillPackFile(bytes: Uint8Array): SkillPackImport {
  let json: unknown;
  try {
    json = JSON.parse(legacyHookDecode(bytes, 'utf-8'));
  } catch (error) {
    logError('Parsing a skill pack failed', error);
    return refuseImport('It is not valid JSON.');
  }
  const header = HEADER_SCHEMA.safeParse(json).data;
  if (!header) return refuseImport(`It lacks "format": "${FILE_FORMAT}" or a "version".`);
  if (header.version > FILE_VERSION) return refuseImport('It needs a newer version of Lintel.');

  const validation = validateSkillPack(json);
  if (validation.isOk) return validation;
  const errors = [...validation.errorsByPath]
    .slice(0, MAX_REPORTED_ERROR_COUNT)
    .map(([path, message]) => truncateText(`${path}: ${message}`, MAX_ERROR_LENGTH));
  return refuseImport(errors.join('\n'));
}

export async function readSkillPackFile(file: IncomingFile): Promise<SkillPackImport> {
  const maxByteCount = MAX_FILE_KILOBYTE_COUNT * 1024;
  const sizeRefusal = refuseImport(`It is larger than ${MAX_FILE_KILOBYTE_COUNT} KB.`);
  if ((file.byteCount ?? 0) > maxByteCount) return sizeRefusal;
  const bytes = await file.readBytes().catch(logRejection('Reading a skill pack file failed'));
  if (!bytes) return refuseImport("It couldn't be read.");
  return bytes.length > maxByteCount ? sizeRefusal : parseSkillPackFile(bytes);
}
