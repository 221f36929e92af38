import { getSortedViews } from '../../model/queries/queries';
import { appendToGroup } from '../../model/queries/references';
import type { Folder, Model, OrganizationItem } from '../../model/records';
import { createNode, wrapNodes, type XmlNode } from '../xml/xmlNode';
import type { WriteContext } from './writeContext';
import { writeLabelAndDescription } from './writeTexts';

function resolveItemReference(id: string | undefined, context: WriteContext): string | undefined {
  const canvasPartId = context.canvasPartIds.has(id) ? id : undefined;
  return context.recordIds.get(id) ?? context.definitionIds.get(id) ?? canvasPartId;
}

/** An item for a deleted record is omitted, unless it contains other items. */
function writeItems(items: readonly OrganizationItem[], context: WriteContext): XmlNode[] {
  return items.flatMap((item) => {
    const identifierRef = resolveItemReference(item.recordId, context);
    const children = writeItems(item.children, context);
    if (item.recordId && !identifierRef && children.length === 0) return [];
    const identifier = item.id ? context.allocateId(item.id) : undefined;
    return createNode('item', { identifier, identifierRef }, [
      ...writeLabelAndDescription(item),
      ...children,
    ]);
  });
}

function writeFolders(model: Model, context: WriteContext): XmlNode[] {
  const foldersByParentId = new Map<string | undefined, Folder[]>();
  for (const folder of model.folders.values())
    appendToGroup(foldersByParentId, folder.parentId, folder);

  const memberItemsByFolderId = new Map<string, XmlNode[]>();
  for (const members of [
    model.elements.values(),
    model.relationships.values(),
    getSortedViews(model),
  ]) {
    for (const { id, folderId } of members) {
      if (!folderId) continue;
      const item = createNode('item', { identifierRef: context.recordIds.get(id) });
      appendToGroup(memberItemsByFolderId, folderId, item);
    }
  }

  function writeFolder(folder: Folder): XmlNode {
    const identifier = folder.hasDerivedId ? undefined : context.recordIds.get(folder.id);
    const texts = { ...folder, label: folder.name, labelTranslations: folder.nameTranslations };
    return createNode('item', { identifier }, [
      ...writeLabelAndDescription(texts),
      ...(foldersByParentId.get(folder.id) ?? []).map(writeFolder),
      ...(memberItemsByFolderId.get(folder.id) ?? []),
      ...writeItems(folder.otherItems ?? [], context),
    ]);
  }

  return (foldersByParentId.get(undefined) ?? []).map(writeFolder);
}

export function writeOrganizations(model: Model, context: WriteContext): XmlNode[] {
  const [firstTree = [], ...otherTrees] = model.canvas.organizations;
  return [
    [...writeFolders(model, context), ...writeItems(firstTree, context)],
    ...otherTrees.map((items) => writeItems(items, context)),
  ].flatMap((items) => wrapNodes('organizations', items));
}
