import type { Point } from '../../geometry/bounds';
import { describeNode } from '../describeNode';
import { findChildren, type XmlNode } from '../xml/xmlNode';
import type { Concepts } from './readConcepts';
import { readId, registerByFileId, type ReadContext } from './readContext';
import { readStyle } from './readStyle';
import { readLabelAndDescription } from './readTexts';

/** What the readers of one view's nodes and connections share. */
export interface ViewScope {
  context: ReadContext;
  concepts: Concepts;
  viewIdsByFileId: ReadonlyMap<string, string>;
  viewTag: XmlNode;
  viewId: string;
  /** Added to every point. */
  offset: Point;
  /** Of this view only: some tools reuse the identifiers of nodes from view to view. */
  itemIdsByFileId: Map<string, string>;
}

export function readPoint({ attributes }: XmlNode, { offset }: ViewScope): Point {
  return { x: Number(attributes.x) + offset.x, y: Number(attributes.y) + offset.y };
}

function readViewReference(tag: XmlNode, scope: ViewScope): string | undefined {
  const references = findChildren(tag, 'viewRef');
  if (references.length === 0) return undefined;

  const { log } = scope.context;
  const subject = describeNode(tag, scope.viewTag);
  const viewIds = references.flatMap(
    ({ attributes }) => scope.viewIdsByFileId.get(attributes.ref ?? '') ?? [],
  );
  if (viewIds.length < references.length) log.addNotice('danglingLink', subject);
  if (viewIds.length > 1) log.addNotice('unsupportedContent', `further view links of ${subject}`);
  return viewIds[0];
}

/** Reads the fields that nodes and connections have in common, and registers the item's id. */
export function readViewItem(tag: XmlNode, zIndex: number, scope: ViewScope) {
  const id = readId(tag, scope.context, scope.viewTag);
  registerByFileId(scope.itemIdsByFileId, tag, id);
  return {
    id,
    viewId: scope.viewId,
    zIndex,
    referencedViewId: readViewReference(tag, scope),
    style: readStyle(tag),
    ...readLabelAndDescription(tag, scope.context),
  };
}
