import { importOrThrow } from '../../../test/support/exchangeFiles';
import { addViewCopy, applyOrThrow, buildModel } from '../../../test/support/modelBuilder';
import { EXPORT_FORMATS } from '../exportFormats';
import { exportArchiCsv } from '../spreadsheets/write/exportArchiCsv';
import { prepareMerge } from './prepareMerge';

const SMALL = buildModel({ elements: { A: 'Node', B: 'Node', C: 'Node' } });
const LARGE = applyOrThrow(addViewCopy(SMALL), [
  { type: 'updateElement', id: 'A', fields: { name: 'Renamed' } },
]);

describe.each([
  ['an Archi file, which restyles every shape', EXPORT_FORMATS.archi.exportModel],
  ["Archi's CSV files, which hold no shape", exportArchiCsv],
])('the base of %s,', (_, exportModel) => {
  it.each([
    ['the earlier export, with more shapes', LARGE, [SMALL, LARGE]],
    ['the later export, with more shapes', LARGE, [LARGE, SMALL]],
    ['the earlier export, with fewer shapes', SMALL, [LARGE, SMALL]],
    ['the later export, with fewer shapes', SMALL, [SMALL, LARGE]],
  ])('can be %s', (_, sent, models) => {
    const candidates = models.map((model) => ({ model, origin: 'export' }));

    const { plan } = prepareMerge(models[0], importOrThrow(exportModel(sent)), candidates);

    expect(plan.base === sent).toBe(true);
  });
});

it('reports a conflict when the file can have started from either of two exports', () => {
  const renameA = (name) =>
    applyOrThrow(SMALL, [{ type: 'updateElement', id: 'A', fields: { name } }]);
  const ours = renameA('Here');
  const file = importOrThrow(EXPORT_FORMATS.exchange.exportModel(renameA('There')));
  const candidates = [ours, SMALL].map((model) => ({ model, origin: 'export' }));

  expect(prepareMerge(ours, file, candidates).plan.conflicts).toHaveLength(1);
});
