import { applyOrThrow, buildModel } from '../../../test/support/modelBuilder';

const model = applyOrThrow(
  buildModel({
    elements: {
      Host: { type: 'Node', x: 0, y: 0 },
      Database: 'SystemSoftware',
      Split: { type: 'OrJunction', x: 400, y: 200 },
    },
  }),
  [{ type: 'setParent', ids: ['Database-node'], parentId: 'Host-node' }],
);

const changeType = (id, elementType) =>
  applyOrThrow(model, [{ type: 'changeElementType', id, elementType }]);

it('enlarges the node of a junction that becomes an element, about its centre', () => {
  expect(changeType('Split', 'BusinessProcess').nodes.get('Split-node')).toMatchObject({
    x: 340,
    y: 180,
    width: 140,
    height: 60,
  });
});

it('releases the nested nodes of an element that becomes a junction', () => {
  expect(changeType('Host', 'AndJunction').nodes.get('Database-node').parentId).toBeUndefined();
});

it('leaves the nodes as they are at any other change of type', () => {
  expect(changeType('Host', 'Device').nodes).toBe(model.nodes);
});

it('keeps the other languages of a renamed element', () => {
  const nameTranslations = {
    language: 'en',
    index: 0,
    others: [{ language: 'nl', text: 'Gastheer' }],
  };

  const renamed = applyOrThrow(model, [
    { type: 'updateElement', id: 'Host', fields: { nameTranslations } },
    { type: 'updateElement', id: 'Host', fields: { name: 'Server' } },
  ]);

  expect(renamed.elements.get('Host')).toMatchObject({ name: 'Server', nameTranslations });
});
