import type { ImportNotice } from '../../exchange/report';
import type { Damage } from '../../storage/validation/damage';

const MAX_DETAIL_COUNT = 20;

const HEADINGS: [kind: Damage['kind'], outcome: ImportNotice['outcome'], title: string][] = [
  ['unreadable', 'omitted', "Set aside: can't be read"],
  ['orphaned', 'omitted', 'Set aside: needs a damaged part'],
  ['replaced', 'repaired', 'Repaired: replaced with a blank one'],
  ['fieldsDropped', 'repaired', 'Repaired: damaged settings left out'],
  ['detached', 'repaired', 'Repaired: broken nesting or link removed'],
];

const NOUNS: Record<Damage['table'], string> = {
  canvas: 'the description and properties of the canvas',
  elements: 'element',
  relationships: 'relationship',
  views: 'view',
  nodes: 'shape',
  connections: 'connector',
  folders: 'folder',
  specializations: 'specialisation',
};

function describeRecord({ table, name, endName }: Damage): string {
  const noun = NOUNS[table];
  if (table === 'canvas') return noun;
  if (name !== undefined) return `${noun} “${name}”`;
  const article = table === 'elements' ? 'an' : 'a';
  return endName === undefined ? `${article} ${noun}` : `${article} ${noun} at “${endName}”`;
}

/** One notice per kind of damage that occurred, with the losses first. */
export function getDamageNotices(damages: readonly Damage[]): Omit<ImportNotice, 'code'>[] {
  return HEADINGS.flatMap(([kind, outcome, title]) => {
    const matches = damages.filter((damage) => damage.kind === kind);
    const details = matches.slice(0, MAX_DETAIL_COUNT).map(describeRecord);
    return matches.length > 0 ? [{ outcome, title, count: matches.length, details }] : [];
  });
}
