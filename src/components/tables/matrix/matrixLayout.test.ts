import { buildModel } from '../../../../test/support/modelBuilder';
import { buildMatrix } from '../../../analysis/matrices/buildMatrix';
import { layOutMatrix } from './matrixLayout';

const PHONE_WIDTH = 390;

function layOutNodes(names) {
  const model = buildModel({ elements: Object.fromEntries(names.map((name) => [name, 'Node'])) });
  const query = { sourceType: 'Node', relationshipType: 'serving', targetType: 'Node' };
  return layOutMatrix(buildMatrix(model, query), PHONE_WIDTH, 1);
}

it('widens only the column whose header has a long word', () => {
  const [longWidth, ...shortWidths] = layOutNodes(['Administrations', 'B', 'C']).columnWidths;

  expect(longWidth).toBeGreaterThan(100);
  expect(shortWidths).toEqual([84, 84]);
});

it('leaves room for a column beside a row header with a very long word', () => {
  const { rowHeaderWidth, columnWidths, totalWidth } = layOutNodes(['W'.repeat(80)]);

  expect(rowHeaderWidth + columnWidths[0] + totalWidth).toBeCloseTo(PHONE_WIDTH);
});
