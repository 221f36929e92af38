import { expect } from 'expect';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { importModel } from '../../src/exchange/importModel';
import { findDuplicatePlacement } from '../../src/layout/pastePlacement';
import { createEmptyModel } from '../../src/model/defaults';
import { copyItems } from '../../src/model/editing/copying/clipboard';
import { buildPasteCommands } from '../../src/model/editing/copying/paste';
import { findDanglingReferences } from '../../src/model/queries/integrity';
import { getFirstView, getViewConnections, getViewNodes } from '../../src/model/queries/queries';
import { getViewElements } from '../../src/model/queries/viewElements';
import { applyOrThrow } from '../support/modelBuilder';

function readModels(directoryName: string) {
  const directory = path.join(process.env.REFERENCE_DIRECTORY, directoryName);
  return readdirSync(directory).flatMap((fileName) => {
    const result = importModel(readFileSync(path.join(directory, fileName)));
    return result.code === 'refused' ? [] : [{ fileName, model: result.model }];
  });
}

/** Select all and Copy, on each view that has nodes. */
function copyViews(model) {
  return [...model.views.keys()].flatMap(
    (viewId) =>
      copyItems(
        model,
        getViewNodes(model, viewId).map(({ id }) => id),
      ) ?? [],
  );
}

/** What a view shows, without ids. A line without any end cannot be selected with the nodes. */
function describeView(model, viewId) {
  const describeBounds = ({ x, y, width, height }) => [x, y, width, height].join();
  const describeNode = (node) => {
    const parent = model.nodes.get(node.parentId);
    return `${describeBounds(node)} in ${parent && describeBounds(parent)}`;
  };
  return {
    names: getViewElements(model, viewId)
      .map(({ name }) => name)
      .sort(),
    nodes: getViewNodes(model, viewId).map(describeNode).sort(),
    connections: getViewConnections(model, viewId)
      .filter(({ sourceId, targetId }) => sourceId ?? targetId)
      .map(({ relationshipId, joints }) =>
        JSON.stringify([model.relationships.get(relationshipId)?.type, joints]),
      )
      .sort(),
  };
}

for (const { fileName, model } of ['models', 'layout', 'archi', 'cases'].flatMap(readModels)) {
  test(`${fileName}: every view can be duplicated whole`, () => {
    for (const content of copyViews(model)) {
      const placement = findDuplicatePlacement(content, undefined);

      const result = applyOrThrow(model, buildPasteCommands(model, content, placement).commands);

      const original = describeView(model, content.viewId);
      const doubled = describeView(result, content.viewId);
      expect(doubled.names).toHaveLength(2 * original.names.length);
      expect(doubled.nodes).toHaveLength(2 * original.nodes.length);
      expect(doubled.connections).toHaveLength(2 * original.connections.length);
    }
  });

  test(`${fileName}: every view looks the same in another canvas`, () => {
    for (const content of copyViews(model)) {
      const target = createEmptyModel();
      const placement = { viewId: getFirstView(target).id, position: content.bounds };

      const result = applyOrThrow(target, buildPasteCommands(target, content, placement).commands);

      expect(describeView(result, placement.viewId)).toEqual(describeView(model, content.viewId));
      expect(findDanglingReferences(result)).toEqual([]);
    }
  });
}
