import type { ViewNode } from '../../model/records';
import { normalizeTypeName } from '../schema/typeNames';
import { findChild, type XmlNode } from '../xml/xmlNode';
import { readPoint, readViewItem, type ViewScope } from './viewScope';

/** "group" is the 2.1 name. */
const GROUP_TYPE_NAMES = ['container', 'group'];

/** Returns undefined for a node that shows a missing element and contains nothing. */
function findNodeKind(tag: XmlNode, scope: ViewScope): ViewNode['kind'] | undefined {
  const { elementRef } = tag.attributes;
  if (elementRef && scope.concepts.elements.has(elementRef)) return 'element';

  const typeName = normalizeTypeName(tag.attributes['xsi:type']);
  const isElementMissing = Boolean(elementRef) || typeName === 'element';
  if (!isElementMissing && GROUP_TYPE_NAMES.includes(typeName)) return 'group';

  const { log } = scope.context;
  if (findChild(tag, 'node')) {
    if (typeName || isElementMissing)
      log.addNotice('repairedNode', scope.context.describeTag(tag, scope.viewTag));
    return 'group';
  }
  if (!isElementMissing) return 'note';
  log.addNotice('danglingNode', scope.context.describeTag(tag, scope.viewTag));
  return undefined;
}

/** The format lets a note, and no other node, refer to a concept or a part of one. */
function readConceptLink(
  tag: XmlNode,
  kind: ViewNode['kind'],
  { concepts, context, viewTag }: ViewScope,
): Pick<ViewNode, 'conceptId' | 'conceptPath'> | undefined {
  const { conceptRef, xpathPart } = tag.attributes;
  if (!conceptRef && !xpathPart) return undefined;
  const subject = context.describeTag(tag, viewTag);
  if (kind !== 'note') {
    context.log.addNotice('unsupportedContent', `the link to a concept in ${subject}`);
    return undefined;
  }
  const concept =
    concepts.elements.get(conceptRef) ?? concepts.relationshipsByFileId.get(conceptRef);
  if (conceptRef && !concept) context.log.addNotice('danglingLink', subject);
  return { conceptId: concept?.id, conceptPath: xpathPart || undefined };
}

/** The nodes of a view in document order, which is their stacking order. */
export function readNodes(scope: ViewScope): Map<string, ViewNode> {
  const nodes = new Map<string, ViewNode>();

  function readChildren(parentTag: XmlNode, parentId: string | undefined): void {
    for (const tag of parentTag.children) {
      const kind = tag.name === 'node' && findNodeKind(tag, scope);
      if (!kind) continue;
      const { x, y } = readPoint(tag, scope);
      const node: ViewNode = Object.assign(
        readViewItem(tag, nodes.size, scope),
        {
          kind,
          elementId: kind === 'element' ? tag.attributes.elementRef : undefined,
          parentId,
          x,
          y,
          width: Number(tag.attributes.w),
          height: Number(tag.attributes.h),
        },
        readConceptLink(tag, kind, scope),
      );
      nodes.set(node.id, node);
      readChildren(tag, node.id);
    }
  }

  readChildren(scope.viewTag, undefined);
  return nodes;
}
