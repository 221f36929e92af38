import { validateSkillPack, type SkillPack } from '../agents/skillPack';
import type { Database } from './database';

/** The user's own packs, oldest first. A corrupt row is skipped and left in the database. */
export async function listSkillPacks(database: Database): Promise<SkillPack[]> {
  const rows = await database.runTransaction((connection) =>
    connection.getRows<{ id: string; data: string }>(
      'SELECT id, data FROM skill_packs WHERE json_valid(data) ORDER BY rowid',
      [],
    ),
  );
  return rows.flatMap(({ id, data }) => {
    const validation = validateSkillPack(JSON.parse(data));
    return validation.isOk ? [{ ...validation.content, id, bundled: false }] : [];
  });
}

export function saveSkillPack(database: Database, pack: SkillPack): Promise<void> {
  return database.runTransaction((connection) =>
    connection.run(
      'INSERT INTO skill_packs (id, data) VALUES (?, ?) ON CONFLICT DO UPDATE SET data = excluded.data',
      [pack.id, JSON.stringify(pack)],
    ),
  );
}

export function deleteSkillPack(database: Database, packId: string): Promise<void> {
  return database.runTransaction((connection) =>
    connection.run('DELETE FROM skill_packs WHERE id = ?', [packId]),
  );
}
