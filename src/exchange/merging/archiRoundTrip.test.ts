import fc from 'fast-check';

import { exportArchiXml } from '../../../test/support/archiFiles';
import { findArchiViolations } from '../../../test/support/archiModelChecker';
import { commandFactoryArbitrary } from '../../../test/support/commandArbitrary';
import { HARBOUR_XML, importOrThrow } from '../../../test/support/exchangeFiles';
import { applyOrThrow, buildModel } from '../../../test/support/modelBuilder';
import { applyCommands } from '../../model/commands/applyCommands';
import { formatFolderPath } from '../../model/folders/folderTree';
import { applyMerge } from '../../model/merge/applyMerge';
import { prepareMerge } from './prepareMerge';

/** Its folder "Systems › Core" holds `planner` and `server`, which belong to different sections. */
const HARBOUR = importOrThrow(HARBOUR_XML).model;
const EXPORTED = passThroughArchi(HARBOUR).model;
const CORE_COPY = EXPORTED.folders.get(EXPORTED.elements.get('server').folderId);
const NO_CHANGES = { changes: [], conflicts: [] };

function passThroughArchi(model) {
  return importOrThrow(exportArchiXml(model));
}

/** Merges `edited`, an edited export of `base`, into `ours`, and plans the same merge again. */
function mergeExport(edited, base = HARBOUR, ours = base) {
  const file = passThroughArchi(edited);
  const exportBase = { model: base, origin: 'export' };
  const { plan, getNextBase } = prepareMerge(ours, file, [exportBase]);
  const { model } = applyMerge(plan, plan.changes);
  const candidates = [{ model: getNextBase(), origin: 'merge' }, exportBase];
  return { plan, model, secondPlan: prepareMerge(model, file, candidates).plan };
}

function renameFolder(id, name) {
  return applyOrThrow(EXPORTED, [{ type: 'updateFolder', id, fields: { name } }]);
}

function getElementPath(model, elementId) {
  return formatFolderPath(model.folders, model.elements.get(elementId).folderId);
}

describe('a folder that the export made', () => {
  it('exports under the name that the file gave a section folder', () => {
    const { model } = mergeExport(renameFolder(EXPORTED.elements.get('goal').folderId, 'Why'));

    expect(getElementPath(passThroughArchi(model).model, 'goal')).toBe('Why');
  });

  it('keeps its members, in one change, when the file renames a section folder', () => {
    const { plan, model } = mergeExport(
      renameFolder(EXPORTED.elements.get('goal').folderId, 'Why'),
    );

    expect(getElementPath(model, 'goal')).toBe('Why');
    expect(plan.changes).toHaveLength(1);
  });

  it('becomes a separate folder when the file renames a copy', () => {
    const { model } = mergeExport(renameFolder(CORE_COPY.id, 'Hosts'));

    expect(getElementPath(model, 'server')).toBe('Systems › Hosts');
    expect(getElementPath(model, 'planner')).toBe('Systems › Core');
  });

  it('keeps its name when the file renames only the original', () => {
    const { model } = mergeExport(renameFolder('core', 'Applications'));

    expect(getElementPath(model, 'server')).toBe('Systems › Core');
    expect(getElementPath(model, 'planner')).toBe('Systems › Applications');
  });

  it('stands for its original when the file moves an element into a copy', () => {
    const { model } = mergeExport(
      applyOrThrow(EXPORTED, [{ type: 'moveToFolder', ids: ['database'], folderId: CORE_COPY.id }]),
    );

    expect(model.elements.get('database').folderId).toBe('core');
    expect(model.folders).toEqual(HARBOUR.folders);
  });

  it('does not share its id with the copy of a later export', () => {
    const merged = mergeExport(renameFolder(CORE_COPY.id, 'Hosts')).model;
    const model = applyOrThrow(merged, [
      { type: 'moveToFolder', ids: ['database'], folderId: 'core' },
    ]);

    expect(findArchiViolations(exportArchiXml(model))).toEqual([]);
  });
});

describe('an empty top-level folder', () => {
  const folders = new Map(HARBOUR.folders).set('ideas', {
    id: 'ideas',
    name: 'Ideas',
    description: '',
    properties: [],
  });
  const base = { ...HARBOUR, folders };
  const exported = passThroughArchi(base).model;
  const parentId = exported.elements.get('goal').folderId;
  const edited = {
    ...exported,
    folders: new Map(exported.folders).set('ideas', { ...folders.get('ideas'), parentId }),
  };

  it('moves under the section folder that the file put it in', () => {
    const { model } = mergeExport(edited, base);

    expect(formatFolderPath(model.folders, 'ideas')).toBe('Motivation › Ideas');
  });

  it('is not moved by a second merge', () => {
    expect(mergeExport(edited, base).secondPlan).toMatchObject(NO_CHANGES);
  });
});

describe('a second merge of the same file', () => {
  it.each([
    [
      'renamed a copied folder',
      { type: 'updateFolder', id: CORE_COPY.id, fields: { name: 'Hosts' } },
    ],
    ['nested a node', { type: 'setParent', ids: ['schedule-1'], parentId: 'planner-1' }],
    ['deleted the only child of a node', { type: 'deleteRecords', ids: ['database-1'] }],
    ['moved an attached end', { type: 'moveNodes', ids: ['skipper-1'], offset: { x: 0, y: 400 } }],
  ])('changes nothing after the file %s', (_, command) => {
    expect(mergeExport(applyOrThrow(EXPORTED, [command])).secondPlan).toMatchObject(NO_CHANGES);
  });

  it('changes nothing after the file changed the type of a grouping', () => {
    const base = buildModel({ elements: { A: 'Grouping' } });
    const edited = applyOrThrow(passThroughArchi(base).model, [
      { type: 'changeElementType', id: 'A', elementType: 'Node' },
    ]);

    expect(mergeExport(edited, base).secondPlan).toMatchObject(NO_CHANGES);
  });

  it('changes nothing after any edits', () => {
    fc.assert(
      fc.property(
        fc.array(commandFactoryArbitrary, { minLength: 2, maxLength: 5 }),
        (factories) => {
          const edited = factories.reduce(
            (model, createCommand, index) =>
              applyCommands(model, [createCommand(model, `new-${index}`)], 'pro').model,
            EXPORTED,
          );

          expect(mergeExport(edited).secondPlan).toMatchObject(NO_CHANGES);
        },
      ),
      { seed: 5, numRuns: 30 },
    );
  });
});

it('keeps a text position that was set here, without a conflict, when the file nests a node', () => {
  const planner = { ...HARBOUR.nodes.get('planner-1'), style: { textPosition: 'bottom' } };
  const ours = { ...HARBOUR, nodes: new Map(HARBOUR.nodes).set(planner.id, planner) };
  const edited = applyOrThrow(EXPORTED, [
    { type: 'setParent', ids: ['schedule-1'], parentId: planner.id },
  ]);

  const { plan, model } = mergeExport(edited, HARBOUR, ours);

  expect(plan.conflicts).toEqual([]);
  expect(model.nodes.get(planner.id).style).toEqual(planner.style);
});
