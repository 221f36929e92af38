import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { BAKERY_XML } from '../../test/support/archiFiles';
import { HARBOUR_XML } from '../../test/support/exchangeFiles';
import { runConvert } from './runConvert';

const HARBOUR_PATH = 'dev/fixtures/harbour.xml';

function spawnScript(...scriptArguments: string[]) {
  return spawnSync(
    process.execPath,
    ['--import', 'tsx', 'dev/scripts/convert.ts', ...scriptArguments],
    { encoding: 'utf8' },
  );
}

/** Like `spawnScript`, without the cost of starting a process. */
async function captureOutput(...scriptArguments: string[]) {
  const write = jest.spyOn(process.stdout, 'write').mockReturnValue(true);
  const log = jest.spyOn(console, 'log').mockReturnValue();
  const error = jest.spyOn(console, 'error').mockReturnValue();
  const status = await runConvert(scriptArguments);
  const stdout = [...write.mock.calls, ...log.mock.calls].join('\n');
  const stderr = error.mock.calls.join('\n');
  jest.restoreAllMocks();
  return { status, stdout, stderr };
}

it('prints the export', () => {
  expect(spawnScript(HARBOUR_PATH)).toMatchObject({ status: 0, stdout: HARBOUR_XML });
});

it('prints the Archi export with --format archi', async () => {
  const { stdout } = await captureOutput('dev/fixtures/bakery.archimate', '--format', 'archi');

  expect(stdout).toBe(BAKERY_XML);
});

it('prints the report of all views with --format html', async () => {
  const { stdout } = await captureOutput(HARBOUR_PATH, '--format', 'html');

  expect(stdout.match(/<section id="view-\d">/g)).toHaveLength(2);
});

it('prints a view with --format svg', async () => {
  const [, viewId] = /<view identifier="([^"]+)"/.exec(HARBOUR_XML);

  const { stdout } = await captureOutput(HARBOUR_PATH, '--format', 'svg', '--view', viewId);

  expect(stdout).toMatch(/^<\?xml .*\n<svg [^]*<text [^]*<\/svg>\n$/);
});

it('exits with 1 for an unknown --view', async () => {
  expect(await captureOutput(HARBOUR_PATH, '--format', 'svg', '--view', 'none')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('needs --view with one of these ids, got "none"'),
  });
});

it('prints the counts and messages with --report', async () => {
  const { stdout } = await captureOutput(HARBOUR_PATH, '--report');

  expect(JSON.parse(stdout)).toEqual({
    elementCount: 9,
    relationshipCount: 9,
    viewCount: 2,
    skippedElementCount: 0,
    droppedRelationshipCount: 0,
    invalidRelationshipCount: 0,
    messages: [],
  });
});

it('prints the rule, records and message of each finding with --check', async () => {
  const { stdout } = await captureOutput(HARBOUR_PATH, '--check');

  const [finding] = JSON.parse(stdout);

  expect(Object.keys(finding)).toEqual(['rule', 'recordIds', 'message']);
});

it('exits with 2 and the cause when it refuses a file', () => {
  expect(spawnScript('package.json')).toMatchObject({
    status: 2,
    stdout: '',
    stderr: expect.stringContaining('The file is not XML.'),
  });
});

describe('with --merge', () => {
  const directory = mkdtempSync(path.join(tmpdir(), 'lintel-merge-'));
  afterAll(() => rmSync(directory, { recursive: true }));

  function writeVariant(fileName: string, newNames: Record<string, string>): string {
    const filePath = path.join(directory, fileName);
    const renameElement = (xml, [name, newName]) => xml.replace(`>${name}<`, `>${newName}<`);
    writeFileSync(filePath, Object.entries(newNames).reduce(renameElement, HARBOUR_XML));
    return filePath;
  }

  it("takes the changes, keeps FILE's value in a conflict and lists it", async () => {
    const ours = writeVariant('ours.xml', { Moor: 'Dock' });
    const theirs = writeVariant('theirs.xml', { Moor: 'Tie up', Schedule: 'Timetable' });

    expect(await captureOutput(ours, '--merge', theirs, '--base', HARBOUR_PATH)).toMatchObject({
      status: 0,
      stdout: HARBOUR_XML.replace('>Moor<', '>Dock<').replace('>Schedule<', '>Timetable<'),
      stderr: expect.stringContaining('Name was Moor. FILE: Dock. THEIRS: Tie up.'),
    });
  });
});
