import { BAKERY_ZIP } from '../../../test/support/archiFiles';
import { HARBOUR_XML, importOrThrow } from '../../../test/support/exchangeFiles';
import { assertExportLaw } from '../../../test/support/mergeLaws';
import { applyOrThrow, buildModel } from '../../../test/support/modelBuilder';
import { findDifferences } from '../../model/comparison/differences';
import { buildStarterModel } from '../../model/templates/starterModel';
import { TEMPLATES } from '../../model/templates/templates';
import { applyMerge } from '../../model/merge/applyMerge';
import { renameRecords } from '../../model/merge/renameRecords';
import { describeChange } from '../../model/wording/changeWording';
import { EXPORT_FORMATS } from '../exportFormats';
import { importModel } from '../importModel';
import { prepareMerge } from './prepareMerge';

const MODELS = {
  'an Archi model': importOrThrow(BAKERY_ZIP).model,
  'an exchange model': importOrThrow(HARBOUR_XML).model,
  'a drawn model': buildStarterModel(TEMPLATES[0]),
};
const CASES = Object.keys(MODELS).flatMap((name) => [
  [name, 'exchange'],
  [name, 'archi'],
]);

function passThroughFile(model, format = 'exchange') {
  return importOrThrow(EXPORT_FORMATS[format].exportModel(model));
}

function renameElement(model, index, name) {
  const id = [...model.elements.keys()][index];
  return applyOrThrow(model, [{ type: 'updateElement', id, fields: { name } }]);
}

function mergeFile(ours, file, candidates = []) {
  const { plan, getNextBase } = prepareMerge(ours, file, candidates);
  const details = [...plan.changes, ...plan.conflicts].map((change) => {
    const { title, detail } = describeChange(plan.ours, plan.theirs, change);
    return `${title}: ${detail}`;
  });
  const nextBase = { model: getNextBase(), origin: 'merge' };
  return { plan, details, nextBase, model: applyMerge(plan, plan.changes).model };
}

describe.each(CASES)('%s that returns in the %s format', (name, format) => {
  const model = MODELS[name];
  const exported = { model, origin: 'export' };
  const editedFile = passThroughFile(
    renameElement(passThroughFile(model, format).model, 0, 'Renamed there'),
    format,
  );

  it('has no changes when it was not edited', () => {
    expect(mergeFile(model, passThroughFile(model, format), [exported]).details).toEqual([]);
  });

  it('has no changes without a base either', () => {
    expect(mergeFile(model, passThroughFile(model, format)).details).toEqual([]);
  });

  it('changes only what was edited', () => {
    const merged = mergeFile(model, editedFile, [exported]).model;

    expect(findDifferences(model, merged)).toMatchObject([{ table: 'elements', field: 'name' }]);
  });

  it('has no changes, here or in the file, the second time', () => {
    const first = mergeFile(model, editedFile, [exported]);

    expect(mergeFile(first.model, editedFile, [first.nextBase, exported]).plan).toMatchObject({
      changes: [],
      conflicts: [],
      localChangeCount: 0,
    });
  });
});

it.each(['an Archi model', 'an exchange model'])(
  '%s without local edits exports as the file that updated it does',
  (name) => assertExportLaw(MODELS[name], 10),
);

it('matches a record that gained "id-" in the file', () => {
  const model = renameRecords(buildModel({ elements: { A: 'Node' } }), new Map([['A', '7a']]));
  const file = passThroughFile(renameElement(model, 0, 'Server'));

  expect([...file.model.elements.keys()]).toEqual(['id-7a']);
  expect(mergeFile(model, file, [{ model, origin: 'export' }]).details).toEqual([
    'Server: Renamed from A',
  ]);
});

it('keeps the views when the file has none', () => {
  const model = MODELS['an exchange model'];
  const file = importOrThrow(HARBOUR_XML.replace(/<views>.*<\/views>/s, ''));

  expect(mergeFile(model, file, [{ model, origin: 'import' }]).model.views).toEqual(model.views);
});

describe("Archi's CSV files", () => {
  const { model } = importOrThrow(`
    <archimate:model xmlns:xsi="http://www.w3.org/2001/XMLSchema-instance"
        xmlns:archimate="http://www.archimatetool.com/archimate" name="Bakery" id="m" version="4.9.0">
      <folder name="Business" id="f1" type="business">
        <element xsi:type="archimate:BusinessProcess" name="Bake" id="a" profiles="p1">
          <feature name="plugin.score" value="7"/>
          <property key="Owner" value="Board"/>
        </element>
        <element xsi:type="archimate:BusinessObject" name="Recipe" id="b"/>
      </folder>
      <folder name="Other" id="f2" type="other">
        <element xsi:type="archimate:Junction" id="j" type="or"/>
      </folder>
      <folder name="Relations" id="f3" type="relations">
        <element xsi:type="archimate:AccessRelationship" id="r" source="a" target="b" accessType="1"/>
      </folder>
      <profile name="Batch" id="p1" imagePath="images/oven.png" conceptType="BusinessProcess"/>
      <profile name="Unused" id="p2" conceptType="BusinessObject"/>
    </archimate:model>`);
  const ELEMENTS = [
    'ID,Type,Name,Documentation,Specialization',
    'm,ArchimateModel,Bakery,,',
    'a,BusinessProcess,Bake,,Batch',
    'b,BusinessObject,Formula,,',
    'j,Junction,,,',
  ];
  const RELATIONS = ['ID,Type,Name,Documentation,Source,Target', 'r,AccessRelationship,,,a,b'];
  const PROPERTIES = ['ID,Key,Value', 'a,Owner,Board', 'r,Access_Type,Read', 'j,Junction_Type,Or'];

  describe.each(['import', 'export'])('against a base from an %s', (origin) => {
    it.each([
      ['all three', [ELEMENTS, RELATIONS, PROPERTIES]],
      ['those without relations', [ELEMENTS, PROPERTIES]],
      ['those without properties', [ELEMENTS, RELATIONS]],
    ])('%s change only what was edited', (_, tables) => {
      const file = importModel(tables.map((rows) => Buffer.from(rows.join('\n'))));

      expect(mergeFile(model, file, [{ model, origin }]).details).toEqual([
        'Formula: Renamed from Recipe',
      ]);
    });
  });
});

describe('the base', () => {
  const imported = { model: MODELS['an exchange model'], origin: 'import' };
  const file = passThroughFile(renameElement(imported.model, 0, 'Renamed there'));

  it('is the import, not a later export, when the file lacks the exported edits', () => {
    const ours = renameElement(imported.model, 1, 'Renamed here');
    const { plan } = mergeFile(ours, file, [{ model: ours, origin: 'export' }, imported]);

    expect(plan.base).toBe(imported.model);
  });

  it('is not a merge that was undone', () => {
    const { nextBase, details } = mergeFile(imported.model, file, [imported]);

    expect(mergeFile(imported.model, file, [nextBase, imported]).details).toEqual(details);
  });

  it('is never a version of another model', () => {
    const { plan } = mergeFile(imported.model, importOrThrow(BAKERY_ZIP), [imported]);

    expect(plan.base).toBeUndefined();
  });
});

describe('another model', () => {
  const ours = buildModel({ elements: { e1: 'Node' } });
  const file = passThroughFile(renameElement(buildModel({ elements: { e1: 'Goal' } }), 0, 'Grow'));

  it('is added whole, although its ids are taken', () => {
    const { elements, nodes } = mergeFile(ours, file).model;

    expect([...elements.values()].map(({ name }) => name)).toEqual(['e1', 'Grow']);
    expect(nodes.size).toBe(2);
  });

  it('is not added a second time', () => {
    const { model, nextBase } = mergeFile(ours, file);

    expect(mergeFile(model, file, [nextBase]).details).toEqual([]);
  });

  it('brings its images along', () => {
    const content = mergeFile(ours, importOrThrow(BAKERY_ZIP)).model;
    const { images } = applyOrThrow(ours, [{ type: 'replaceContent', content }]);

    expect([...images.keys()]).toEqual(['images/loaf.png']);
  });
});
