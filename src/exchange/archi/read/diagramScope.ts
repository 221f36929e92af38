import type { View, ViewNode } from '../../../model/records';
import { describeNamed } from '../../describeNode';
import type { XmlNode } from '../../xml/xmlNode';
import { LINKED_VIEW_FEATURE } from '../vocabulary';
import type { ArchiConcepts } from './readArchiConcepts';
import { readArchiId, type ArchiReadContext, type TagContent } from './readTag';

/** What the readers of one view's nodes and connections share. */
export interface DiagramScope extends ArchiReadContext, ArchiConcepts {
  view: View;
  views: ReadonlyMap<string, View>;
  viewNodes: Map<string, ViewNode>;
  /** Of this view only. Where the file uses an id twice, this leads to its first use. */
  itemIdsByFileId: Map<string | undefined, string>;
  /** Each with the file's id of the shape or connection that contains it. */
  connectionTags: { tag: XmlNode; ownerFileId: string | undefined }[];
}

export function describeItem(term: string, name: string | undefined, { view }: DiagramScope) {
  return `${describeNamed(term, name)} in ${describeNamed('view', view.name)}`;
}

export function queueConnections(owner: XmlNode, content: TagContent, scope: DiagramScope): void {
  for (const tag of content.childrenByName.get('sourceConnection') ?? [])
    scope.connectionTags.push({ tag, ownerFileId: owner.attributes.id });
}

export function readItemId(tag: XmlNode, describeOwner: () => string, scope: DiagramScope): string {
  const id = readArchiId(tag, describeOwner, scope);
  const fileId = tag.attributes.id;
  if (fileId && !scope.itemIdsByFileId.has(fileId)) scope.itemIdsByFileId.set(fileId, id);
  return id;
}

/** Removes the feature that holds the link from `content`. */
export function readLinkedViewId(
  tag: XmlNode,
  { settings }: TagContent,
  describeOwner: () => string,
  scope: DiagramScope,
): string | undefined {
  const viewId = tag.attributes.model ?? settings[LINKED_VIEW_FEATURE];
  if (viewId === undefined) return undefined;
  delete settings[LINKED_VIEW_FEATURE];
  if (scope.views.has(viewId)) return viewId;
  scope.log.addNotice('danglingLink', describeOwner());
  return undefined;
}
