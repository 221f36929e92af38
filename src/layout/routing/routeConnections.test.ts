import { generateModel } from '../../../dev/benchmarks/generatedModel';
import { applyLayout } from '../../../test/support/layoutDriver';
import { measureLayoutQuality } from '../../../test/support/layoutQuality';
import { applyOrThrow, buildModel } from '../../../test/support/modelBuilder';
import { buildScatteredModel } from '../../../test/support/routingModels';
import { containsPoint, type Bounds } from '../../geometry/bounds';
import type { Command } from '../../model/commands/command';
import { getFirstView } from '../../model/queries/queries';
import type { Model } from '../../model/records';

/** One node for each name, and a plain line with the id "A-B" for each pair of node or line ids. */
function buildView(nodes: Record<string, Bounds>, lines: [string, string][]): Model {
  const model = buildModel();
  const viewId = getFirstView(model).id;
  const nodeCommands = Object.entries(nodes).flatMap(([id, { x, y, ...size }]): Command[] => {
    const content = { kind: 'element', elementId: `${id}-element` } as const;
    return [
      { type: 'createElement', id: content.elementId, elementType: 'Node', fields: { name: id } },
      { type: 'createNode', id, viewId, content, position: { x, y }, size },
    ];
  });
  const lineCommands = lines.map(([sourceId, targetId]): Command => {
    return { type: 'createConnection', id: `${sourceId}-${targetId}`, viewId, sourceId, targetId };
  });
  return applyOrThrow(model, [...nodeCommands, ...lineCommands]);
}

function createBounds(x: number, y: number, width = 140, height = 60): Bounds {
  return { x, y, width, height };
}

function tidyConnectors(model: Model): Model {
  return applyLayout(model, { algorithm: 'connectors' });
}

function measureFirstView(model: Model) {
  return measureLayoutQuality(model, getFirstView(model).id);
}

describe('a line between a container and a node inside it', () => {
  function buildContainerView(line: [string, string]): Model {
    const nodes = {
      Outer: createBounds(0, 0, 1000, 400),
      Inner: createBounds(400, 100),
      Blocker: createBounds(400, 260),
    };
    return applyOrThrow(buildView(nodes, [line]), [
      { type: 'setParent', ids: ['Inner', 'Blocker'], parentId: 'Outer' },
    ]);
  }

  it('starts on the border of the container and avoids the other children', () => {
    const { connections } = tidyConnectors(buildContainerView(['Outer', 'Inner']));

    expect(connections.get('Outer-Inner')).toMatchObject({
      sourceAttachment: { x: 570, y: 400 },
      joints: [{ x: 570, y: 130 }],
      targetAttachment: { x: 540, y: 130 },
    });
  });

  it('ends on the border of the container', () => {
    const { connections } = tidyConnectors(buildContainerView(['Inner', 'Outer']));

    expect(connections.get('Inner-Outer')?.targetAttachment?.y).toBe(400);
  });
});

it("spends a bend to avoid a container's name", () => {
  const nodes = {
    Client: createBounds(400, 0),
    'Data centre': createBounds(0, 200, 180, 120),
    Server: createBounds(20, 240),
  };
  const model = applyOrThrow(buildView(nodes, [['Client', 'Server']]), [
    { type: 'setParent', ids: ['Server'], parentId: 'Data centre' },
  ]);

  expect(tidyConnectors(model).connections.get('Client-Server')?.targetAttachment).toEqual({
    x: 160,
    y: 270,
  });
});

it('approaches the middle of a line beside a route that is in line with it', () => {
  const nodes = {
    Left: createBounds(0, 400),
    Right: createBounds(400, 400),
    Top: createBounds(200, 0),
    Side: createBounds(0, 300),
    Note: createBounds(600, 100),
  };
  const model = buildView(nodes, [
    ['Left', 'Right'],
    ['Top', 'Side'],
    ['Note', 'Left-Right'],
  ]);

  expect(measureFirstView(tidyConnectors(model)).coincidentPairCount).toBe(0);
});

describe('an end that other nodes enclose', () => {
  function tidyFlow(sourceId: string, targetId: string) {
    const { connections } = tidyConnectors(buildScatteredModel(sourceId, targetId));
    return connections.get(`${sourceId}-flow-${targetId}-connection`);
  }

  it('gets a route that starts on its source', () => {
    expect(containsPoint(createBounds(0, 0), tidyFlow('S0', 'A4').sourceAttachment)).toBe(true);
  });

  it('gets a route that ends on its own border', () => {
    const { targetAttachment } = tidyFlow('S0', 'A4');

    expect(containsPoint(createBounds(12540, 8060), targetAttachment)).toBe(true);
  });

  it('gets a direct line when the other end is enclosed too', () => {
    expect(tidyFlow('B4', 'A4')).toMatchObject({ joints: [], sourceAttachment: undefined });
  });
});

describe('the long routes of a large grid', () => {
  const model = applyLayout(generateModel({ elementCount: 300 }), { algorithm: 'grid' });
  const quality = measureFirstView(model);

  it('follow the gaps, with at most three bends on average', () => {
    expect(quality.bendCount).toBeLessThanOrEqual(900);
  });

  it.each(['throughNodeCount', 'coincidentPairCount', 'diagonalCount'])(
    'have a %s of 0',
    (figure) => {
      expect(quality[figure]).toBe(0);
    },
  );
});
