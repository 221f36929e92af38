import {
  addViewCopy,
  applyOrThrow,
  buildModel,
  nestNode,
} from '../../../test/support/modelBuilder';
import { getFirstView } from '../../model/queries/queries';
import { analyzeGap, findGapViewId } from './analyzeGap';
import { chooseScope, resolveScopes } from './gapScopes';

const PLATEAUS = { baselineId: 'Now', targetId: 'Later' };

function buildPlateauModel(relationships = []) {
  return buildModel({
    elements: {
      Now: 'Plateau',
      Later: 'Plateau',
      Site: 'Grouping',
      Old: 'Node',
      Same: 'Node',
      Next: 'Node',
    },
    relationships,
  });
}

const getStatuses = (model) => analyzeGap(model, PLATEAUS).idsByStatus;

describe('two plateaus', () => {
  it('sorts what they aggregate or are composed of into new, retired and kept', () => {
    const model = buildPlateauModel([
      ['Now', 'aggregation', 'Old'],
      ['Now', 'aggregation', 'Same'],
      ['Later', 'composition', 'Same'],
      ['Later', 'aggregation', 'Next'],
    ]);

    expect(getStatuses(model)).toEqual({ new: ['Next'], retired: ['Old'], kept: ['Same'] });
  });

  it('counts an element that is only drawn inside a plateau', () => {
    expect(getStatuses(nestNode(buildPlateauModel(), 'Old-node', 'Now-node')).retired).toEqual([
      'Old',
    ]);
  });

  it("counts a grouping's content, and the relationships among the members", () => {
    const model = buildPlateauModel([
      ['Later', 'aggregation', 'Site'],
      ['Site', 'aggregation', 'Next'],
    ]);

    expect(getStatuses(model).new).toEqual(['Next', 'Site', 'Site-aggregation-Next']);
  });

  it('gives a relationship that one plateau aggregates to that plateau alone', () => {
    const shared = buildPlateauModel([
      ...['Now', 'Later'].flatMap((id) => [
        [id, 'aggregation', 'Old'],
        [id, 'aggregation', 'Same'],
      ]),
      ['Old', 'flow', 'Same'],
    ]);
    const model = applyOrThrow(shared, [
      {
        type: 'createRelationship',
        id: 'claim',
        relationshipType: 'aggregation',
        sourceId: 'Later',
        targetId: 'Old-flow-Same',
      },
    ]);

    expect(getStatuses(model).new).toEqual(['Old-flow-Same']);
  });

  it('ends at plateaus that aggregate each other', () => {
    const model = buildPlateauModel([
      ['Now', 'aggregation', 'Later'],
      ['Later', 'aggregation', 'Now'],
      ['Now', 'aggregation', 'Same'],
    ]);

    expect(getStatuses(model)).toEqual({ new: [], retired: [], kept: ['Same'] });
  });
});

describe('two views', () => {
  const original = addViewCopy(
    buildModel({ elements: { A: 'Node', B: 'Node' }, relationships: [['A', 'composition', 'B']] }),
  );
  const scopes = { baselineId: 'copy', targetId: getFirstView(original).id };
  const reduced = applyOrThrow(original, [{ type: 'deleteRecords', ids: ['B-node'] }]);

  it('retires an element and its relationship that only the baseline shows', () => {
    expect(analyzeGap(reduced, scopes).idsByStatus).toEqual({
      new: [],
      retired: ['B', 'A-composition-B'],
      kept: ['A'],
    });
  });

  it('keeps a relationship that the target shows by nesting', () => {
    const model = applyOrThrow(nestNode(original, 'B-node', 'A-node'), [
      { type: 'deleteRecords', ids: ['A-composition-B-connection'] },
    ]);

    expect(analyzeGap(model, scopes).idsByStatus.retired).toEqual([]);
  });

  it('shows what is retired on the target', () => {
    expect(findGapViewId(reduced, analyzeGap(reduced, scopes), 'retired', 'copy')).toBe(
      scopes.targetId,
    );
  });
});

describe('the choice of scopes', () => {
  it('has none for one view without plateaus', () => {
    expect(resolveScopes(buildModel(), undefined)).toBeUndefined();
  });

  it('suggests the plateau that triggers the other as the baseline', () => {
    expect(resolveScopes(buildPlateauModel([['Now', 'triggering', 'Later']]), undefined)).toEqual(
      PLATEAUS,
    );
  });

  it('suggests plateaus by their names', () => {
    const model = buildModel({
      elements: { 'A target': 'Plateau', Step: 'Plateau', Today: 'Plateau' },
    });

    expect(resolveScopes(model, undefined)).toEqual({ baselineId: 'Today', targetId: 'A target' });
  });

  it('suggests the named views that share the most, when the plateaus are empty', () => {
    const createView = (id, elementId) => [
      { type: 'createView', id, fields: { name: id } },
      {
        type: 'createNode',
        id: `${id} node`,
        viewId: id,
        content: { kind: 'element', elementId },
        position: { x: 0, y: 0 },
      },
    ];
    const model = applyOrThrow(buildPlateauModel(), [
      ...createView('Sites baseline', 'Site'),
      ...createView('Nodes baseline', 'Same'),
      ...createView('Nodes target', 'Same'),
    ]);

    expect(resolveScopes(model, undefined)).toEqual({
      baselineId: 'Nodes baseline',
      targetId: 'Nodes target',
    });
  });

  it('drops a choice whose plateau was deleted', () => {
    const model = applyOrThrow(buildPlateauModel(), [{ type: 'deleteRecords', ids: ['Now'] }]);

    expect(resolveScopes(model, PLATEAUS)).toBeUndefined();
  });

  it('swaps the sides when the target is chosen as the baseline', () => {
    expect(chooseScope(buildPlateauModel(), PLATEAUS, 'baselineId', 'Later')).toEqual({
      baselineId: 'Later',
      targetId: 'Now',
    });
  });

  it('pairs a chosen view with another view', () => {
    const model = addViewCopy(buildPlateauModel());

    expect(chooseScope(model, PLATEAUS, 'baselineId', 'copy')).toEqual({
      baselineId: 'copy',
      targetId: getFirstView(model).id,
    });
  });
});
