import fc from 'fast-check';

import { buildModel } from '../../../test/support/modelBuilder';
import { buildMatrix } from './buildMatrix';

const STRUCTURAL = ['composition', 'aggregation', 'assignment', 'realization'];
/** Access and influence follow the pattern of serving, but neither is derived towards a grouping. */
const DEPENDENCY = ['serving'];
const TYPES = [...STRUCTURAL, ...DEPENDENCY, 'triggering', 'flow', 'specialization'];
const NAMES = [...'ABCDE'];

/** The rules DR 1 to DR 8 as the standard states them, for two relationships. */
function applyRules([a, p, b], [c, q, d]) {
  const derived = [];
  const isStructural = STRUCTURAL.includes(p);
  if (b === c && p === q && ['specialization', 'triggering'].includes(p)) derived.push([a, p, d]);
  if (b === c && isStructural && STRUCTURAL.includes(q))
    derived.push([a, STRUCTURAL[Math.max(STRUCTURAL.indexOf(p), STRUCTURAL.indexOf(q))], d]);
  if (b === c && isStructural && [...DEPENDENCY, 'triggering', 'flow'].includes(q))
    derived.push([a, q, d]);
  if (b === d && isStructural && [...DEPENDENCY, 'flow'].includes(q)) derived.push([c, q, a]);
  if (b === c && p === 'triggering' && STRUCTURAL.includes(q)) derived.push([a, p, d]);
  return derived;
}

function computeClosure(relationships) {
  const closure = new Map(relationships.map((item) => [item.join(' '), item]));
  for (let size = 0; size < closure.size;) {
    size = closure.size;
    const items = [...closure.values()];
    for (const item of items.flatMap((first) => items.flatMap((next) => applyRules(first, next))))
      closure.set(item.join(' '), item);
  }
  return [...closure.values()];
}

function listCells(model, relationshipType) {
  const query = { sourceType: 'Grouping', relationshipType, targetType: 'Grouping' };
  const { rows, columns } = buildMatrix(model, { ...query, isIndirectShown: true });
  return rows.flatMap(({ element, cells }) =>
    columns
      .filter((_, index) => cells[index])
      .map((column) => `${element.id} ${relationshipType} ${column.element.id}`),
  );
}

it('derives exactly the closure of the pairwise rules', () => {
  const name = fc.constantFrom(...NAMES);
  const isLoop = ([source, , target]) => source === target;
  const relationship = fc.tuple(name, fc.constantFrom(...TYPES), name).filter((r) => !isLoop(r));
  // The relationship table allows every type between groupings.
  const elements = Object.fromEntries(NAMES.map((id) => [id, 'Grouping']));

  fc.assert(
    fc.property(
      fc.uniqueArray(relationship, { selector: String, maxLength: 8 }),
      (relationships) => {
        const model = buildModel({ elements, relationships });
        const expected = computeClosure(relationships).filter((item) => !isLoop(item));

        expect(TYPES.flatMap((type) => listCells(model, type)).sort()).toEqual(
          expected.map((item) => item.join(' ')).sort(),
        );
      },
    ),
    { seed: 1, numRuns: 200 },
  );
});
