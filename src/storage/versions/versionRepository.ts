import type { Model } from '../../model/records';
import type { SqlConnection } from '../../services/database';
import { runTaskInSlices, throwIfAborted } from '../../tasks/pausableTask';
import type { Database } from '../database';
import { readImages, writeImages } from '../imageRepository';
import { ignoreDamage } from '../validation/damage';
import { parseRecord, type StoredRecordRow } from '../validation/parseRecord';
import { isCanvas } from '../validation/recordValidators';
import { createRepairTask } from '../validation/repairReferences';
import { MERGE_BASE_KINDS, type MergeBase, type NewVersion, type VersionHeader } from './version';
import {
  deleteUnusedVersionRecords,
  deriveEarlierContent,
  readDifferingRows,
  readVersionContent,
  writeVersionRecords,
  type VersionContent,
  type VersionKey,
} from './versionRecords';
import { findExpiredVersions } from './versionThinning';

interface HeaderRow extends Omit<VersionHeader, 'name' | 'fileName'> {
  name: string | null;
  fileName: string | null;
}

/** Oldest first. */
export async function readVersionHeaders(
  connection: SqlConnection,
  canvasId: string,
): Promise<VersionHeader[]> {
  const rows = await connection.getRows<HeaderRow>(
    `SELECT sequence, kind, name, file_name AS fileName, created_at AS createdAt
     FROM versions WHERE canvas_id = ? ORDER BY sequence`,
    [canvasId],
  );
  return rows.map((row) => ({
    ...row,
    name: row.name ?? undefined,
    fileName: row.fileName ?? undefined,
  }));
}

export function loadLatestVersionHeader(
  database: Database,
  canvasId: string,
): Promise<VersionHeader | undefined> {
  return database.runTransaction(async (connection) =>
    (await readVersionHeaders(connection, canvasId)).at(-1),
  );
}

/** Adds the version and thins out the older ones. The canvas's row must exist. */
export function saveVersion(
  database: Database,
  canvasId: string,
  { model, ...details }: NewVersion,
): Promise<void> {
  return database.runTransaction(async (connection) => {
    const headers = await readVersionHeaders(connection, canvasId);
    const sequence = (headers.at(-1)?.sequence ?? 0) + 1;
    const { kind, name = null, fileName = null, createdAt } = details;
    await connection.run(
      `INSERT INTO versions (canvas_id, sequence, kind, name, file_name, created_at)
       VALUES (?, ?, ?, ?, ?, ?)`,
      [canvasId, sequence, kind, name, fileName, createdAt],
    );
    await writeVersionRecords(connection, { canvasId, sequence }, model);
    await writeImages(connection, canvasId, model.images);

    const expiredVersions = findExpiredVersions([...headers, { ...details, sequence }]);
    if (expiredVersions.length === 0) return;
    await connection.run(
      'DELETE FROM versions WHERE canvas_id = ? AND sequence IN (SELECT value FROM json_each(?))',
      [canvasId, JSON.stringify(expiredVersions.map((version) => version.sequence))],
    );
    await deleteUnusedVersionRecords(connection, canvasId);
  });
}

export function renameVersion(
  database: Database,
  { canvasId, sequence }: VersionKey,
  name: string,
): Promise<void> {
  return database.runTransaction((connection) =>
    connection.run('UPDATE versions SET name = ? WHERE canvas_id = ? AND sequence = ?', [
      name,
      canvasId,
      sequence,
    ]),
  );
}

/** Repairs the tables in place. Undefined when the canvas's details are unreadable. */
async function buildModel(
  { canvas, tables }: VersionContent,
  images: Model['images'],
  signal?: AbortSignal,
): Promise<Model | undefined> {
  await runTaskInSlices(createRepairTask(tables, ignoreDamage), { signal });
  throwIfAborted(signal);
  return canvas && { canvas, ...tables, images };
}

async function readOriginalFormat(connection: SqlConnection, canvasId: string) {
  const [row] = await connection.getRows<StoredRecordRow>(
    'SELECT canvas_id AS id, data FROM canvas_details WHERE canvas_id = ?',
    [canvasId],
  );
  return row && parseRecord(row, 'canvas', isCanvas, ignoreDamage)?.originalFormat;
}

/** Loads what is sound of the version. It shares the canvas's images. */
export function loadVersion(database: Database, key: VersionKey): Promise<Model> {
  return database.runTransaction(async (connection) => {
    const { canvasId, sequence } = key;
    const headers = await readVersionHeaders(connection, canvasId);
    const kind = headers.find((header) => header.sequence === sequence)?.kind;
    if (!kind) throw new RangeError(`canvasId ${canvasId} has no version ${sequence}`);
    const content = await readVersionContent(connection, key);
    const model = await buildModel(content, await readImages(connection, canvasId));
    if (!model)
      throw new Error(`version ${sequence} of canvasId ${canvasId} has no valid canvas row`);
    if (kind !== 'merge' || model.canvas.originalFormat) return model;
    // A merge base without a format is the canvas's earlier base with a file's changes.
    const originalFormat = await readOriginalFormat(connection, canvasId);
    return { ...model, canvas: { ...model.canvas, originalFormat } };
  });
}

/**
 * All versions that were saved at an import, an export or a merge, newest first.
 * Only the newest is read whole, and the others as their differences from it.
 * Rejects once `signal` aborts.
 */
export function loadMergeBases(
  database: Database,
  canvasId: string,
  signal?: AbortSignal,
): Promise<MergeBase[]> {
  return database.runTransaction(async (connection) => {
    const headers = (await readVersionHeaders(connection, canvasId))
      .filter(({ kind }) => MERGE_BASE_KINDS.includes(kind))
      .reverse();
    const newestSequence = headers[0]?.sequence;
    if (newestSequence === undefined) return [];

    const newest = await readVersionContent(
      connection,
      { canvasId, sequence: newestSequence },
      signal,
    );
    const images = await readImages(connection, canvasId);
    const bases: MergeBase[] = [];
    for (const { sequence, kind } of headers) {
      const rows = await readDifferingRows(connection, canvasId, sequence, newestSequence);
      const model = await buildModel(deriveEarlierContent(newest, rows), images, signal);
      if (model) bases.push({ kind, model });
    }
    return bases;
  });
}
