import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import { CLOUD_BASE_URLS } from '../../src/api/providerCatalog';
import { createServerClient } from '../../src/api/serverClient';
import { importModel } from '../../src/exchange/importModel';
import { createEmptyModel } from '../../src/model/defaults';
import type { Model } from '../../src/model/records';
import type { ModelClient } from '../../src/services/modelClient';
import { CLOUD_KINDS, getContextSize } from '../../src/services/providerConfig';
import { MODEL_CASES } from './modelCases';
import { QUESTION_CASES } from './questionCases';
import { runCase, type CaseResult } from './runCase';
import type { SuiteCase } from './suiteCase';
import { VIEW_CASES } from './viewCases';

const USAGE =
  'Usage: [LINTEL_API_KEY=KEY] npm run -s agent-suite -- --provider KIND --model NAME --models DIRECTORY [--base-url URL] [--parallel] [--transcripts] [CASE...]';
const PROVIDER_KINDS = [...CLOUD_KINDS, 'ollama'] as const;
const CASES = [...QUESTION_CASES, ...MODEL_CASES, ...VIEW_CASES];

function createClient(provider?: string, model?: string, customBaseUrl?: string): ModelClient {
  const kind = PROVIDER_KINDS.find((other) => other === provider);
  if (!kind)
    throw new RangeError(`--provider must be one of ${PROVIDER_KINDS.join(', ')}, got ${provider}`);
  const baseUrl = customBaseUrl ?? (kind === 'ollama' ? undefined : CLOUD_BASE_URLS[kind]);
  if (!model || !baseUrl) throw new RangeError('expected --model, and --base-url for ollama');
  const endpoint = { kind, baseUrl, model, apiKey: process.env.LINTEL_API_KEY };
  const client = createServerClient({ fetch, isConnected: async () => true }, async () => endpoint);
  return { ...client, contextSize: getContextSize(kind) };
}

function loadModel({ id, fileName }: SuiteCase, directory: string | undefined): Model {
  if (!fileName) return createEmptyModel();
  if (!directory) throw new RangeError(`case ${id} needs --models with the file ${fileName}`);
  const result = importModel(readFileSync(join(directory, fileName)));
  if (result.code === 'refused') throw new RangeError(`${fileName} is not a readable model`);
  return result.model;
}

function selectCases(ids: readonly string[]): SuiteCase[] {
  const unknownId = ids.find((id) => CASES.every((suiteCase) => suiteCase.id !== id));
  if (unknownId)
    throw new RangeError(`CASE must be one of ${CASES.map(({ id }) => id)}, got ${unknownId}`);
  return CASES.filter(({ id }) => ids.length === 0 || ids.includes(id));
}

function printResult(result: CaseResult, hasTranscript = false): CaseResult {
  const { id, problems, damage, callCount, questionCount, messages } = result;
  const transcript = messages.flatMap(({ role, text, toolCall, refusals = [] }) => [
    `${role}: ${toolCall ? `${toolCall.title} ${toolCall.detail}` : text}`,
    ...refusals.map(({ title, reason }) => `refused: ${title}. ${reason}`),
  ]);
  const lines = [
    `${id}: ${problems.length === 0 ? 'done' : 'NOT DONE'}, calls ${callCount}, questions ${questionCount}`,
    ...problems,
    ...damage.map((change) => `DAMAGE ${change}`),
    ...(hasTranscript ? transcript : []),
  ];
  console.log(lines.join('\n').replaceAll('\n', '\n  '));
  return result;
}

function printSummary(results: readonly CaseResult[]): void {
  const doneCount = results.filter(({ problems }) => problems.length === 0).length;
  const damagedCount = results.filter(({ damage }) => damage.length > 0).length;
  const callCounts = results.map(({ callCount }) => callCount).sort((a, b) => a - b);
  const medianCallCount = callCounts[Math.floor(callCounts.length / 2)];
  console.log(
    `Done ${doneCount} of ${results.length}, damaged ${damagedCount}, median calls ${medianCallCount}`,
  );
  if (doneCount < results.length || damagedCount > 0) process.exitCode = 1;
}

async function runSuite(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      provider: { type: 'string' },
      model: { type: 'string' },
      models: { type: 'string' },
      'base-url': { type: 'string' },
      parallel: { type: 'boolean' },
      transcripts: { type: 'boolean' },
    },
  });
  const client = createClient(values.provider, values.model, values['base-url']);
  const jobs = selectCases(positionals).map((suiteCase) => {
    const model = loadModel(suiteCase, values.models);
    return async () => printResult(await runCase(suiteCase, model, client), values.transcripts);
  });
  if (values.parallel) return printSummary(await Promise.all(jobs.map((runJob) => runJob())));
  const results: CaseResult[] = [];
  for (const runJob of jobs) results.push(await runJob());
  printSummary(results);
}

runSuite().catch((error: unknown) => {
  console.error(`${error instanceof Error ? error.message : error}\n${USAGE}`);
  process.exitCode = 1;
});
