import type { IdMap } from '../../model/ids';
import type { Point } from '../../geometry/bounds';
import { findChildren, type XmlNode } from '../xml/xmlNode';
import type { ImportedConcepts } from './readConcepts';
import { readId, registerByFileId, type ReadContext } from './readContext';
import { readStyle } from './readStyle';
import { readText } from './readTexts';

/** What the readers of one view's nodes and connections share. */
export interface ViewScope {
  context: ReadContext;
  concepts: ImportedConcepts;
  viewIdsByFileId: IdMap<string>;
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

function readViewReferences(tag: XmlNode, scope: ViewScope): string[] {
  return findChildren(tag, 'viewRef').flatMap(({ attributes }) => {
    const viewId = scope.viewIdsByFileId.get(attributes.ref);
    if (!viewId)
      scope.context.log.addNotice('danglingLink', scope.context.describeTag(tag, scope.viewTag));
    return viewId ?? [];
  });
}

/** Reads the fields that nodes and connections have in common, and registers the item's id. */
export function readViewItem(tag: XmlNode, zIndex: number, scope: ViewScope) {
  const id = readId(tag, scope.context, scope.viewTag);
  registerByFileId(scope.itemIdsByFileId, tag, id);
  const viewIds = readViewReferences(tag, scope);
  const label = readText(tag, 'label', scope.context);
  const description = readText(tag, 'documentation', scope.context);
  return {
    id,
    viewId: scope.viewId,
    zIndex,
    referencedViewId: viewIds[0],
    additionalViewIds: viewIds.length > 1 ? viewIds.slice(1) : undefined,
    style: readStyle(tag, scope.context),
    label: label.text,
    labelTranslations: label.translations,
    description: description.text,
    descriptionTranslations: description.translations,
  };
}
