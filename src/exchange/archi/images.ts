import type { Image, Model } from '../../model/records';
import { describeNamed } from '../describeNode';
import { quoteFileText, type NoticeLog } from '../report';

/** The images that a node or a specialization shows. That of a deleted node is not exported. */
export function findUsedImages({ nodes, specializations, images }: Model): Image[] {
  if (images.size === 0) return [];
  const usedIds = new Set<string | undefined>();
  for (const { style } of nodes.values()) usedIds.add(style?.imageId);
  for (const { imageId } of specializations.values()) usedIds.add(imageId);
  return [...images.values()].filter(({ id }) => usedIds.has(id));
}

/** Adds those of `fileImages` that the model uses, and reports the unused and the missing ones. */
export function attachImages(model: Model, fileImages: readonly Image[], log: NoticeLog): Model {
  const indexById = (list: readonly Image[]) => new Map(list.map((image) => [image.id, image]));
  const images = indexById(findUsedImages({ ...model, images: indexById(fileImages) }));
  for (const { id } of fileImages) {
    if (!images.has(id)) log.addNotice('unusedImage', quoteFileText(id));
  }
  for (const { style, viewId } of model.nodes.values()) {
    if (style?.imageId && !images.has(style.imageId))
      log.addNotice(
        'missingImage',
        `a shape in ${describeNamed('view', model.views.get(viewId)?.name)}`,
      );
  }
  for (const { name, imageId } of model.specializations.values()) {
    if (imageId && !images.has(imageId))
      log.addNotice('missingImage', describeNamed('specialization', name));
  }
  return { ...model, images };
}
