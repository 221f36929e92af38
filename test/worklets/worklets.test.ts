import { readdirSync, readFileSync } from 'node:fs';
import { resolve } from 'node:path';

import { findWorkletFaults } from './findWorkletFaults';

// Jest and Chromium run worklets on the JavaScript thread, where every function can be called.

const SOURCE_DIRECTORY = resolve(__dirname, '../../src');
/** The plugin also makes worklets of the callbacks that these libraries take. */
const WORKLET_SOURCE_PATTERN = /worklet|reanimated|gesture-handler|keyboard-controller/;

const readSource = (filePath: string) => readFileSync(filePath, 'utf8');

function findFaultsIn(source: string): string[] {
  return findWorkletFaults([resolve(SOURCE_DIRECTORY, 'sample.ts')], () => source);
}

it('no worklet of the app calls a captured function that is not a worklet', () => {
  const filePaths = readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((name) => /(?<!\.test|\.d)\.tsx?$/.test(name))
    .map((name) => resolve(SOURCE_DIRECTORY, name))
    .filter((filePath) => WORKLET_SOURCE_PATTERN.test(readSource(filePath)));

  expect(filePaths).toContain(resolve(SOURCE_DIRECTORY, 'canvas/gestures/touchTracker.ts'));
  expect(findWorkletFaults(filePaths, readSource)).toEqual([]);
});

describe('the check', () => {
  it('fails when the directives are removed from an imported module', () => {
    const readWithoutDirectives = (filePath: string) =>
      filePath.endsWith('viewportMath.ts')
        ? readSource(filePath).replaceAll("'worklet';", '')
        : readSource(filePath);
    const trackerPath = resolve(SOURCE_DIRECTORY, 'canvas/gestures/touchTracker.ts');

    expect(findWorkletFaults([trackerPath], readWithoutDirectives)).toContain(
      'touchTracker.ts: toCanvasPoint is not a worklet',
    );
  });

  it.each([
    ['helper', `function helper() {} export function run() { 'worklet'; helper(); }`],
    ['helper', `const helper = () => 1; export function run(a) { 'worklet'; a.map(helper); }`],
    ['onEnd', `export const create = (onEnd) => () => { 'worklet'; onEnd?.(); };`],
    ['props.onEnd', `export const create = (props) => () => { 'worklet'; props.onEnd(); };`],
    ['onEnd', `export const create = (gesture) => gesture.onEnd(() => 1);`],
    ['STORE.get', `const STORE = { get() {} }; export function run() { 'worklet'; STORE.get(); }`],
    [
      'Keyboard.dismiss',
      `import { Keyboard } from 'react-native';
       export function run() { 'worklet'; Keyboard.dismiss(); }`,
    ],
    [
      'helper',
      `import { useDerivedValue } from 'react-native-reanimated';
       const helper = () => 1;
       export const useValue = () => useDerivedValue(() => helper());`,
    ],
  ])('reports %s in: %s', (name, source) => {
    expect(findFaultsIn(source)).toEqual([`sample.ts: ${name} is not a worklet`]);
  });

  it('reports a worklet that is defined after its caller', () => {
    const source = `export function run() { 'worklet'; helper(); } function helper() { 'worklet'; }`;

    expect(findFaultsIn(source)).toEqual(['sample.ts: helper is captured before its definition']);
  });

  it('accepts shared values and a function that is scheduled on the JavaScript thread', () => {
    const source = `import { scheduleOnRN } from 'react-native-worklets';
      function report() {}
      export const create = (offset) => () => { 'worklet'; scheduleOnRN(report, offset.get()); };`;

    expect(findFaultsIn(source)).toEqual([]);
  });
});
