import type { View, ViewConnection, ViewNode } from '../../../model/records';
import { describeNamed } from '../../describeNode';
import { omitUndefined } from '../codecs/codec';
import { encodeViewpoint, VIEW_CODEC } from '../codecs/viewCodec';
import { getTypeName } from '../vocabulary';
import type { DiagramScope } from './diagramScope';
import type { ArchiConcepts } from './readArchiConcepts';
import { readArchiConnections } from './readArchiConnections';
import type { MemberTag } from './readFolders';
import { readArchiNodes } from './readArchiNodes';
import { decodeContent, readArchiId, splitTag } from './readTag';
import type { ArchiReadContext, TagStructure } from './readTag';

const VIEW_STRUCTURE: TagStructure = { references: [], childNames: ['child'] };
/** By class name in lower case, since generated files vary in it. */
const VIEW_KINDS = new Map<string, View['kind']>([
  ['archimatediagrammodel', undefined],
  ['diagrammodel', undefined],
  ['sketchmodel', 'sketch'],
  ['canvasmodel', 'canvas'],
]);

export function isViewTag({ tag }: MemberTag): boolean {
  return VIEW_KINDS.has(getTypeName(tag).toLowerCase());
}

export function* readArchiViews(
  members: readonly MemberTag[],
  concepts: ArchiConcepts,
  context: ArchiReadContext,
) {
  const views = new Map<string, View>();
  const nodes = new Map<string, ViewNode>();
  const connections = new Map<string, ViewConnection>();

  // A shape can link to a later view, so all views are read before any content.
  const diagrams = members.map(({ tag, folderId }, sortIndex) => {
    const content = splitTag(tag, VIEW_STRUCTURE);
    const { settings } = content;
    const { viewpoint } = VIEW_CODEC.decode(settings);
    // A legacy file numbers its viewpoints, which the exported version does not.
    if (context.rules.isLegacy) settings.viewpoint = encodeViewpoint(viewpoint);
    const describeView = () => describeNamed('view', settings.name);
    const view: View = omitUndefined({
      id: readArchiId(tag, describeView, context),
      kind: VIEW_KINDS.get(getTypeName(tag).toLowerCase()),
      ...decodeContent(content, VIEW_CODEC, describeView, context.log),
      viewpoint,
      properties: content.properties,
      folderId,
      sortIndex,
    });
    views.set(view.id, view);
    return { view, content };
  });

  for (const [index, { view, content }] of diagrams.entries()) {
    yield index / diagrams.length;
    const scope: DiagramScope = {
      ...context,
      ...concepts,
      view,
      views,
      viewNodes: new Map(),
      itemIdsByFileId: new Map(),
      connectionTags: [],
    };
    readArchiNodes(content, { x: 0, y: 0 }, scope);
    for (const node of scope.viewNodes.values()) nodes.set(node.id, node);
    yield (index + 0.5) / diagrams.length;
    for (const connection of readArchiConnections(scope))
      connections.set(connection.id, connection);
  }
  return { views, nodes, connections };
}
