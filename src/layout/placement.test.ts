import { getNodeBounds, listRows } from '../../test/support/layoutDriver';
import { measureLayoutQuality } from '../../test/support/layoutQuality';
import { applyOrThrow, buildModel, buildModelOfSize } from '../../test/support/modelBuilder';
import { ELEMENT_SIZE } from '../model/defaults';
import { getElementNodes, getFirstView } from '../model/queries/queries';
import type { Model } from '../model/records';
import { buildPlacementCommands, findFreePosition } from './placement';

/** Takes the elements off the view and places them again. */
function updatePlacement(model: Model, elementIds: string[]): Model {
  const ids = elementIds.map((id) => `${id}-node`);
  const cleared = applyOrThrow(model, [{ type: 'deleteRecords', ids }]);
  return applyOrThrow(cleared, buildPlacementCommands(cleared, getFirstView(model).id, elementIds));
}

describe('findFreePosition', () => {
  const model = buildModel({ elements: { A: { type: 'Node', x: 100, y: 100 } } });
  const viewId = getFirstView(model).id;

  it('centres the node on a free point, snapped to the grid', () => {
    expect(findFreePosition(model, viewId, ELEMENT_SIZE, { x: 573, y: 428 })).toEqual({
      x: 500,
      y: 400,
    });
  });

  it('moves beside a node that occupies the point', () => {
    expect(findFreePosition(model, viewId, ELEMENT_SIZE, { x: 170, y: 130 })).toEqual({
      x: 300,
      y: 100,
    });
  });

  it('stays within the given area while that has room', () => {
    const area = { x: 80, y: 80, width: 200, height: 400 };

    expect(findFreePosition(model, viewId, ELEMENT_SIZE, { x: 170, y: 130 }, area)).toEqual({
      x: 100,
      y: 200,
    });
  });

  it('leaves an area that is full', () => {
    const area = { x: 80, y: 80, width: 200, height: 100 };

    expect(findFreePosition(model, viewId, ELEMENT_SIZE, { x: 170, y: 130 }, area)).toEqual({
      x: 300,
      y: 100,
    });
  });
});

describe('buildPlacementCommands', () => {
  const pair = buildModel({
    elements: { Order: { type: 'BusinessProcess', x: 400, y: 400 }, Ship: 'BusinessProcess' },
    relationships: [['Order', 'triggering', 'Ship']],
  });

  it('puts a triggered element to the right of its trigger', () => {
    expect(getElementNodes(updatePlacement(pair, ['Ship']), 'Ship')).toMatchObject([
      { x: 600, y: 400 },
    ]);
  });

  it('draws the relationships of a new node', () => {
    expect(updatePlacement(pair, ['Ship']).connections.size).toBe(1);
  });

  it('moves no existing node', () => {
    expect(getNodeBounds(updatePlacement(pair, ['Ship']), 'Order')).toMatchObject({
      x: 400,
      y: 400,
    });
  });

  it('adds no second node for an element that the view shows', () => {
    const commands = buildPlacementCommands(pair, getFirstView(pair).id, ['Order']);

    expect(applyOrThrow(pair, commands)).toEqual(pair);
  });

  it('stacks new elements in band order', () => {
    const model = buildModel({
      elements: { Server: 'Node', Clerk: 'BusinessRole', CRM: 'ApplicationComponent' },
    });

    expect(listRows(updatePlacement(model, ['Server', 'Clerk', 'CRM']))).toEqual([
      ['Clerk'],
      ['CRM'],
      ['Server'],
    ]);
  });

  it('lets none of many new nodes overlap', () => {
    const model = buildModelOfSize(40);

    const placed = updatePlacement(model, [...model.elements.keys()]);

    expect(measureLayoutQuality(placed, getFirstView(model).id).nodeOverlapCount).toBe(0);
  });
});
