import type { View, ViewConnection, ViewNode } from '../../model/records';
import { extractOffset } from '../viewOffset';
import { findByPath, type XmlNode } from '../xml/xmlNode';
import type { ImportedConcepts } from './readConcepts';
import { readConnections } from './readConnections';
import { readId, registerByFileId, type ReadContext } from './readContext';
import { readNodes } from './readNodes';
import { readProperties } from './readProperties';
import { readNameAndDescription } from './readTexts';
import type { ViewScope } from './viewScope';

export function findViewpointTags(root: XmlNode): XmlNode[] {
  return findByPath(root, 'views', 'viewpoints', 'viewpoint');
}

export function* readViews(root: XmlNode, concepts: ImportedConcepts, context: ReadContext) {
  const views = new Map<string, View>();
  const nodes = new Map<string, ViewNode>();
  const connections = new Map<string, ViewConnection>();
  const viewIdsByFileId = new Map<string, string>();
  const viewpointIds = new Set(findViewpointTags(root).map((tag) => tag.attributes.identifier));

  // A node can link to a later view, so all views are read before any content.
  const scopes = findByPath(root, 'views', 'diagrams', 'view').map((viewTag): ViewScope => {
    const viewId = readId(viewTag, context);
    const { viewpoint, viewpointRef } = viewTag.attributes;
    const { offset, properties } = extractOffset(readProperties(viewTag, context));
    const isViewpointMissing = viewpointRef !== undefined && !viewpointIds.has(viewpointRef);
    if (isViewpointMissing) context.log.addNotice('danglingLink', context.describeTag(viewTag));

    registerByFileId(viewIdsByFileId, viewTag, viewId);
    views.set(viewId, {
      id: viewId,
      ...readNameAndDescription(viewTag, context),
      sortIndex: views.size,
      viewpoint,
      viewpointDefinitionId: isViewpointMissing ? undefined : viewpointRef,
      properties,
    });
    const itemIdsByFileId = new Map<string, string>();
    return { context, concepts, viewIdsByFileId, viewTag, viewId, offset, itemIdsByFileId };
  });

  for (const [index, scope] of scopes.entries()) {
    yield index / scopes.length;
    const viewNodes = readNodes(scope);
    for (const node of viewNodes.values()) {
      // Export writes the view's name as the label of a link, which then follows a rename.
      const linkedView =
        node.kind === 'note' && node.referencedViewId
          ? views.get(node.referencedViewId)
          : undefined;
      if (node.label === linkedView?.name) node.label = '';
      nodes.set(node.id, node);
    }
    yield (index + 0.5) / scopes.length;
    for (const connection of readConnections(viewNodes, scope))
      connections.set(connection.id, connection);
  }
  return { views, nodes, connections };
}
