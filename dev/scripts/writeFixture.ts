import { readFileSync, writeFileSync } from 'node:fs';

import { DEFAULT_SKILL_PACK } from '../../src/agents/bundledPacks';
import type { Chat } from '../../src/agents/chat';
import { importModel } from '../../src/exchange/importModel';
import { applyCommands } from '../../src/model/commands/applyCommands';
import { createId } from '../../src/model/ids';
import { getFirstView } from '../../src/model/queries/queries';
import type { Model } from '../../src/model/records';
import { copyModel } from '../../src/model/templates/copyModel';
import { getKeyRef } from '../../src/storage/apiKeyRepository';
import { saveCanvas } from '../../src/storage/canvasRepository';
import { saveChat } from '../../src/storage/chatRepository';
import { createDatabase } from '../../src/storage/database';
import { markCanvasDeleted } from '../../src/storage/deletionRepository';
import { MIGRATIONS } from '../../src/storage/migrations/migrations';
import { writeProviderConfigs } from '../../src/storage/providerRepository';
import { saveSkillPack } from '../../src/storage/skillPackRepository';
import { saveVersion } from '../../src/storage/versions/versionRepository';
import { FIXTURE_DIRECTORY, readDatabaseAsJson } from '../../test/support/databaseContent';
import { openSqlJsConnection } from '../../test/support/sqlJsConnection';
import { createSampleModel } from '../sampleModel';

/** Adds an element to the sample model as an agent would, and returns the chat that records it. */
function createModelWithChat(sample: Model, createdAt: number): { model: Model; chat: Chat } {
  const { model, diff } = applyCommands(
    sample,
    [
      {
        type: 'createElement',
        id: createId(),
        elementType: 'ApplicationComponent',
        fields: { name: 'CRM' },
      },
      { type: 'updateView', id: getFirstView(sample).id, fields: { colorPropertyName: 'Owner' } },
    ],
    'pro',
  );
  const session = {
    id: createId(),
    canvasId: model.canvas.id,
    mode: 'single',
    skillPackId: DEFAULT_SKILL_PACK.id,
    createdAt,
  } as const;
  const common = { sessionId: session.id, status: 'done', createdAt } as const;
  const toolCall = {
    title: 'Created 1 element',
    detail: 'CRM',
    diff,
    stepId: createId(),
    isUndone: false,
  };
  const messages = [
    { ...common, id: createId(), role: 'user', text: 'Add a CRM.' },
    {
      ...common,
      id: createId(),
      role: 'tool',
      agentRole: 'Enterprise architect',
      text: '',
      toolCall,
    },
    {
      ...common,
      id: createId(),
      role: 'agent',
      text: '',
      status: 'failed',
      failure: { code: 'timeout' },
    },
  ] as const;
  return { model, chat: { session, messages } };
}

/** Writes a database of the current version through the app's repositories, and beside it its content. */
async function writeFixture(): Promise<void> {
  const imported = importModel(readFileSync('dev/fixtures/harbour.xml'));
  if (imported.code === 'refused') throw new Error('dev/fixtures/harbour.xml was refused');
  const now = Date.now();
  const sample = createSampleModel();
  const { model, chat } = createModelWithChat(sample, now);
  const connection = await openSqlJsConnection();
  const database = createDatabase(async () => connection);

  const deletedModel = copyModel(model);

  for (const saved of [imported.model, model, deletedModel]) {
    const { id, name } = saved.canvas;
    await saveCanvas(
      database,
      {
        id,
        name,
        elementCount: saved.elements.size,
        activeViewId: getFirstView(saved).id,
        isReading: saved === imported.model,
        presentedViewIds: saved === imported.model ? [...saved.views.keys()] : undefined,
        createdAt: now,
        updatedAt: now,
      },
      saved,
      new Map([[getFirstView(saved).id, { x: -20, y: 35.5, zoom: 0.75 }]]),
    );
  }
  await markCanvasDeleted(database, deletedModel.canvas.id, now);
  await saveVersion(database, imported.model.canvas.id, {
    kind: 'import',
    fileName: 'harbour.xml',
    createdAt: now,
    model: imported.model,
  });
  await saveVersion(database, model.canvas.id, {
    kind: 'beforeAgent',
    createdAt: now,
    model: sample,
  });
  await saveVersion(database, model.canvas.id, {
    kind: 'named',
    name: 'With CRM',
    createdAt: now,
    model,
  });
  await saveChat(database, chat);
  await saveSkillPack(database, {
    ...DEFAULT_SKILL_PACK,
    id: createId(),
    name: 'House style',
    agents: DEFAULT_SKILL_PACK.agents.slice(0, 1),
    bundled: false,
  });
  await writeProviderConfigs(database, [
    {
      id: createId(),
      kind: 'ollama',
      model: 'qwen3:8b',
      baseUrl: 'http://localhost:11434',
      keyRef: getKeyRef('ollama'),
      active: true,
    },
  ]);

  // The flag fails on an existing file: a released fixture is never replaced.
  const outputStem = `${FIXTURE_DIRECTORY}/version-${MIGRATIONS.length}`;
  writeFileSync(`${outputStem}.json`, await readDatabaseAsJson(database), { flag: 'wx' });
  writeFileSync(`${outputStem}.db`, connection.exportBytes(), { flag: 'wx' });
}

void writeFixture();
