import fc from 'fast-check';

import { applyCommands } from '../../src/model/commands/applyCommands';
import type { Command } from '../../src/model/commands/command';
import type { Model } from '../../src/model/records';
import { commandFactoryArbitrary } from './commandArbitrary';
import { HARBOUR_XML, importOrThrow } from './exchangeFiles';

const EDGE_CASE_VALUES = [
  '',
  ' ',
  '-7',
  '1.5',
  '1e99',
  'NaN',
  'a b',
  'planner',
  'serves-1',
  '__proto__',
  'Label',
];

const MUTATIONS: ((xml: string, first: number, second: number) => string)[] = [
  (xml, index) => xml.slice(0, index % xml.length),
  (xml, index, code) =>
    `${xml.slice(0, index % xml.length)}${'<>&"\0/'[code % 6]}${xml.slice(index % xml.length)}`,
  (xml, index) => replaceMatch(xml, /\s[\w:]+="[^"]*"/g, index, () => ''),
  (xml, index, choice) =>
    replaceMatch(xml, /"[^"]*"/g, index, () => `"${pickItem(EDGE_CASE_VALUES, choice)}"`),
  (xml, index, choice) =>
    replaceMatch(xml, /"[^"]*"/g, index, () => pickItem(xml.match(/"[^"]*"/g), choice)),
  (xml, index) => replaceMatch(xml, /^.*<.*(\/>|<\/\w+>)$(?<!^\s*<\/\w+>)/gm, index, () => ''),
  (xml, index) => replaceMatch(xml, /<(\w+)[^>]*(\/>|>[^<]*<\/\1>)/g, index, (tag) => tag + tag),
  (xml, index, choice) =>
    replaceMatch(xml, /\n/g, index, () =>
      pickItem(xml.match(/<(\w+)[^>]*(\/>|>[^<]*<\/\1>)/g), choice),
    ),
];

function pickItem(items: string[] | null, index: number): string {
  return items?.[index % items.length] ?? '';
}

function replaceMatch(
  xml: string,
  pattern: RegExp,
  index: number,
  replace: (match: string) => string,
) {
  const matches = [...xml.matchAll(pattern)];
  const match = matches[index % matches.length];
  if (!match) return xml;
  return xml.slice(0, match.index) + replace(match[0]) + xml.slice(match.index + match[0].length);
}

const indexArbitrary = fc.noBias(fc.nat({ max: 100_000 }));

/** Applies up to five mutations, such as a cut, a swapped value or a moved tag, to `xml`. */
export function createMutatedFileArbitrary(xml: string) {
  // The first two mutations end in a refusal, so they are drawn less often.
  const mutationArbitrary = fc.noBias(
    fc.constantFrom(...MUTATIONS, ...MUTATIONS.slice(2), ...MUTATIONS.slice(2)),
  );
  return fc
    .array(fc.tuple(mutationArbitrary, indexArbitrary, indexArbitrary), {
      minLength: 1,
      maxLength: 5,
    })
    .map((steps) =>
      steps.reduce((text, [mutate, first, second]) => mutate(text, first, second), xml),
    );
}

/** The model of `xml` after a sequence of edits. New records have the ids `<idPrefix><number>`. */
export function createEditedModelArbitrary(idPrefix: string, xml = HARBOUR_XML) {
  const { model: initialModel } = importOrThrow(xml);
  return fc.array(commandFactoryArbitrary, { maxLength: 40, size: 'max' }).map((factories) =>
    factories.reduce((model: Model, createCommand, index) => {
      const command: Command = createCommand(model, `${idPrefix}${index}`);
      return applyCommands(model, [command], 'pro').model;
    }, initialModel),
  );
}
