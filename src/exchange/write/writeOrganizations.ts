import type { PausableTask } from '../../tasks/pausableTask';
import { groupByFolder } from '../../model/folders/folderContent';
import type { Folder, Model, OrganizationItem } from '../../model/records';
import { createXmlNode, wrapNodes, type XmlNode } from '../xml/xmlNode';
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
    return createXmlNode('item', { identifier, identifierRef }, [
      ...writeLabelAndDescription(item),
      ...children,
    ]);
  });
}

function writeFolders(model: Model, context: WriteContext): PausableTask<XmlNode[]> {
  const { subfolders, members } = groupByFolder(model);
  let writtenCount = 0;

  function writeFolder(folder: Folder, subfolderTags: XmlNode[]): XmlNode {
    const identifier = folder.hasDerivedId ? undefined : context.recordIds.get(folder.id);
    const texts = { ...folder, label: folder.name, labelTranslations: folder.nameTranslations };
    return createXmlNode('item', { identifier }, [
      ...writeLabelAndDescription(texts),
      ...subfolderTags,
      ...(members.get(folder.id) ?? []).map(({ id }) =>
        createXmlNode('item', { identifierRef: context.recordIds.get(id) }),
      ),
      ...writeItems(folder.otherItems ?? [], context),
    ]);
  }

  function* writeSubfolders(parentId: string | undefined): PausableTask<XmlNode[]> {
    const tags: XmlNode[] = [];
    for (const folder of subfolders.get(parentId) ?? []) {
      yield writtenCount / model.folders.size;
      writtenCount += 1;
      tags.push(writeFolder(folder, yield* writeSubfolders(folder.id)));
    }
    return tags;
  }

  return writeSubfolders(undefined);
}

export function* writeOrganizations(model: Model, context: WriteContext): PausableTask<XmlNode[]> {
  const [firstTree = [], ...otherTrees] = model.canvas.organizations;
  return [
    [...(yield* writeFolders(model, context)), ...writeItems(firstTree, context)],
    ...otherTrees.map((items) => writeItems(items, context)),
  ].flatMap((items) => wrapNodes('organizations', items));
}
