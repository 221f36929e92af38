import { z } from 'zod';

import type { Chat, ChatMessage } from '../agents/chat';
import type { SqlConnection } from '../services/database';
import type { Database } from './database';
import { isRecordDiff } from './validation/recordValidators';

const SESSION_SCHEMA = z.object({
  id: z.string(),
  canvasId: z.string(),
  mode: z.enum(['single', 'multi']),
  skillPackId: z.string(),
  createdAt: z.number(),
});

function isMessage(value: unknown): value is ChatMessage {
  const { id, text } = (value ?? {}) as Partial<ChatMessage>;
  return typeof id === 'string' && typeof text === 'string';
}

/** The card stays, without an Undo that would put damaged records into the model. */
function dropInvalidDiff(message: ChatMessage): ChatMessage {
  const { toolCall } = message;
  if (toolCall?.diff === undefined || isRecordDiff(toolCall.diff)) return message;
  return { ...message, toolCall: { ...toolCall, diff: undefined } };
}

async function readJsonRows(
  connection: SqlConnection,
  table: 'chat_sessions' | 'chat_messages',
  column: 'canvas_id' | 'session_id',
  id: string,
): Promise<unknown[]> {
  const rows = await connection.getRows<{ data: string }>(
    `SELECT data FROM ${table} WHERE ${column} = ? AND json_valid(data) ORDER BY rowid`,
    [id],
  );
  return rows.map(({ data }): unknown => JSON.parse(data));
}

/** The canvas's latest chat. A corrupt row is skipped and left in the database. */
export function loadChat(database: Database, canvasId: string): Promise<Chat | undefined> {
  return database.runTransaction(async (connection) => {
    const sessions = await readJsonRows(connection, 'chat_sessions', 'canvas_id', canvasId);
    const session = SESSION_SCHEMA.safeParse(sessions.at(-1)).data;
    if (!session) return undefined;
    const messages = await readJsonRows(connection, 'chat_messages', 'session_id', session.id);
    return { session, messages: messages.filter(isMessage).map(dropInvalidDiff) };
  });
}

/** Writes the rows in which `chat` differs from `savedChat`. The canvas's row must exist. */
export function saveChat(database: Database, chat: Chat, savedChat?: Chat): Promise<void> {
  const { session, messages } = chat;
  const savedMessages = new Set(savedChat?.messages);
  const currentIds = new Set(messages.map(({ id }) => id));
  const removedIds = [...savedMessages].map(({ id }) => id).filter((id) => !currentIds.has(id));
  const changedMessages = messages.filter((message) => !savedMessages.has(message));

  return database.runTransaction(async (connection) => {
    await connection.run(
      `INSERT INTO chat_sessions (id, canvas_id, data) VALUES (?, ?, ?)
       ON CONFLICT DO UPDATE SET data = excluded.data`,
      [session.id, session.canvasId, JSON.stringify(session)],
    );
    await connection.run('DELETE FROM chat_messages WHERE id IN (SELECT value FROM json_each(?))', [
      JSON.stringify(removedIds),
    ]);
    // An update keeps the rowid, which is the message's position in the chat.
    await connection.run(
      `INSERT INTO chat_messages (id, session_id, data)
       SELECT value ->> 'id', ?, value FROM json_each(?) WHERE true
       ON CONFLICT DO UPDATE SET data = excluded.data`,
      [session.id, JSON.stringify(changedMessages)],
    );
  });
}
