import { extractFolders, type ExtractedFolders } from '../../model/folders/extractFolders';
import { getTypeSection } from '../../model/folders/folderSections';
import type { SqlConnection } from '../../services/database';
import {
  readStoredRows,
  transformCardDiffs,
  transformChanges,
  transformStoredRows,
  type StoredChange,
} from './storedRecords';

const MEMBER_TABLES = ['elements', 'relationships', 'views'] as const;
const KEY_COLUMNS = `
  canvas_id TEXT NOT NULL REFERENCES canvases (id) ON DELETE CASCADE,
  id TEXT NOT NULL`;

interface OldCanvas {
  organizations: Parameters<typeof extractFolders>[0];
}

/** A view has no type. */
interface OldMember {
  id: string;
  type?: Parameters<typeof getTypeSection>[0];
}

type OldDiff = Record<(typeof MEMBER_TABLES)[number], StoredChange<OldMember>[]> & {
  canvas?: { before: OldCanvas; after: OldCanvas };
};

/** By canvas id and record id. A record that a tool card deleted returns to its folder on Undo. */
async function readMembers(connection: SqlConnection) {
  const membersByCanvasId = new Map<string, Map<string, OldMember>>();
  function addMember(canvasId: string, member: OldMember | undefined): void {
    const members = membersByCanvasId.get(canvasId) ?? new Map<string, OldMember>();
    if (member) membersByCanvasId.set(canvasId, members.set(member.id, member));
  }

  await transformCardDiffs<OldDiff>(connection, (diff, canvasId) => {
    for (const table of MEMBER_TABLES) {
      for (const { before } of diff[table]) addMember(canvasId, before);
    }
    return diff;
  });
  for (const table of MEMBER_TABLES) {
    for (const { canvasId, data } of await readStoredRows<OldMember>(connection, table))
      addMember(canvasId, data);
  }
  return membersByCanvasId;
}

/** Version 3 adds folders, specializations and images, and makes folders of the organizations. */
export async function addFolders(connection: SqlConnection): Promise<void> {
  await connection.execute(`
    CREATE TABLE folders (${KEY_COLUMNS}, data TEXT NOT NULL, PRIMARY KEY (canvas_id, id));
    CREATE TABLE specializations (${KEY_COLUMNS}, data TEXT NOT NULL, PRIMARY KEY (canvas_id, id));
    CREATE TABLE images (${KEY_COLUMNS}, media_type TEXT NOT NULL, bytes BLOB NOT NULL,
      PRIMARY KEY (canvas_id, id))`);

  const membersByCanvasId = await readMembers(connection);
  const extractedByCanvasId = new Map<string, ExtractedFolders>();
  await transformStoredRows<OldCanvas>(connection, 'canvas_details', (canvas, canvasId) => {
    const extracted = extractFolders(canvas.organizations, (id) => {
      const member = membersByCanvasId.get(canvasId)?.get(id);
      return member && (member.type ? getTypeSection(member.type) : 'views');
    });
    extractedByCanvasId.set(canvasId, extracted);
    return { ...canvas, organizations: extracted.organizations };
  });

  for (const [canvasId, { folders }] of extractedByCanvasId) {
    await connection.run(
      `INSERT INTO folders (canvas_id, id, data) SELECT ?, value ->> 'id', value FROM json_each(?)`,
      [canvasId, JSON.stringify([...folders.values()])],
    );
  }

  function addFolderId(member: OldMember, canvasId: string): object | undefined {
    const folderId = extractedByCanvasId.get(canvasId)?.folderIdsByRecordId.get(member.id);
    return folderId ? { ...member, folderId } : undefined;
  }
  for (const table of MEMBER_TABLES) await transformStoredRows(connection, table, addFolderId);

  await transformCardDiffs<OldDiff>(connection, (diff, canvasId) => {
    const organizations = extractedByCanvasId.get(canvasId)?.organizations ?? [];
    const memberChanges = MEMBER_TABLES.map((table) => [
      table,
      transformChanges(diff[table], (member) => addFolderId(member, canvasId) ?? member),
    ]);
    return {
      ...diff,
      ...Object.fromEntries(memberChanges),
      canvas: diff.canvas && {
        before: { ...diff.canvas.before, organizations },
        after: { ...diff.canvas.after, organizations },
      },
      folders: [],
      specializations: [],
    };
  });
}
