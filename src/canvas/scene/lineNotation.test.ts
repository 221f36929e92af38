import { applyOrThrow, buildModel } from '../../../test/support/modelBuilder';
import { getFirstView } from '../../model/queries/queries';
import { getConnectionLine, getRelationshipLine } from './lineNotation';
import { createScene } from './scene';

it.each([
  ['access', 'none', 'none'],
  ['read', 'smallOpenArrow', 'none'],
  ['write', 'none', 'smallOpenArrow'],
  ['readWrite', 'smallOpenArrow', 'smallOpenArrow'],
])('gives the access type %s the markers %s and %s', (accessType, sourceMarker, targetMarker) => {
  expect(getRelationshipLine({ type: 'access', accessType })).toMatchObject({
    sourceMarker,
    targetMarker,
  });
});

it('gives a directed association a half arrowhead', () => {
  expect(getRelationshipLine({ type: 'association', isDirected: true }).targetMarker).toBe(
    'halfArrow',
  );
});

it('gives a plain line the arrowheads and dashes of its style', () => {
  const style = { sourceArrowhead: 'hollow', targetArrowhead: 'filled', lineStyle: 'dotted' };
  expect(getConnectionLine(undefined, style)).toEqual({
    sourceMarker: 'hollowTriangle',
    targetMarker: 'filledArrow',
    lineStyle: 'dotted',
  });
});

it('leaves out the marker at a junction that hides them', () => {
  const model = applyOrThrow(
    buildModel({
      elements: { A: 'BusinessProcess', J: 'OrJunction' },
      relationships: [['A', 'triggering', 'J']],
    }),
    [{ type: 'updateViewItem', id: 'J-node', fields: { style: { areMarkersHidden: true } } }],
  );
  const { shapes } = createScene(model, getFirstView(model).id);
  expect(shapes.get('A-triggering-J-connection').line.targetMarker).toBe('none');
});
