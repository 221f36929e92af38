import { applyLayout, getNodeBounds } from '../../test/support/layoutDriver';
import { applyOrThrow, buildModel } from '../../test/support/modelBuilder';

const BOUNDS = {
  Above: { x: 0, y: -200, width: 600, height: 160 },
  Layer: { x: 0, y: 0, width: 600, height: 160 },
  Process: { x: 20, y: 40, width: 340, height: 100 },
  First: { x: 40, y: 60, width: 140, height: 60 },
  Second: { x: 200, y: 60, width: 140, height: 60 },
  Beside: { x: 380, y: 60, width: 140, height: 60 },
  Below: { x: 0, y: 200, width: 140, height: 60 },
  Lowest: { x: 400, y: 400, width: 140, height: 60 },
};
const PARENT_IDS = {
  Process: 'Layer-node',
  Beside: 'Layer-node',
  First: 'Process-node',
  Second: 'Process-node',
};

const before = applyOrThrow(
  buildModel({
    elements: Object.fromEntries(Object.keys(BOUNDS).map((name) => [name, 'BusinessProcess'])),
    relationships: [
      ['First', 'triggering', 'Second'],
      ['Below', 'triggering', 'Lowest'],
    ],
  }),
  [
    {
      type: 'setGeometry',
      nodes: Object.entries(BOUNDS).map(([name, bounds]) => ({
        ...bounds,
        id: `${name}-node`,
        parentId: PARENT_IDS[name],
      })),
      connections: [{ id: 'Below-triggering-Lowest-connection', joints: [{ x: 300, y: 300 }] }],
    },
  ],
);

describe('layout of a container that grows inside a stack of layers', () => {
  const after = applyLayout(before, { algorithm: 'layered', nodeIds: ['Process-node'] });

  it('keeps the container where it is', () => {
    expect(getNodeBounds(after, 'Process')).toEqual({ x: 20, y: 40, width: 380, height: 120 });
  });

  it('shifts the sibling at its right, and keeps their gap', () => {
    expect(getNodeBounds(after, 'Beside')).toMatchObject({ x: 420, y: 60 });
  });

  it('grows its parent in place', () => {
    expect(getNodeBounds(after, 'Layer')).toEqual({ x: 0, y: 0, width: 600, height: 180 });
  });

  it.each([
    ['Below', 220],
    ['Lowest', 420],
  ])('shifts %s down by the growth of the parent', (name, expectedY) => {
    expect(getNodeBounds(after, name)).toEqual({ ...BOUNDS[name], y: expectedY });
  });

  it('leaves the layer above it alone', () => {
    expect(after.nodes.get('Above-node')).toBe(before.nodes.get('Above-node'));
  });

  it('keeps the joints of a connection between shifted nodes', () => {
    expect(after.connections.get('Below-triggering-Lowest-connection')?.joints).toEqual([
      { x: 300, y: 320 },
    ]);
  });
});
