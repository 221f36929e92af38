import { runSubtask, type PausableTask } from '../../../tasks/pausableTask';
import { getSpecialization } from '../../../model/folders/specializations';
import { indexViewItems } from '../../../model/queries/references';
import type { Element, Model, Relationship, Specialization, View } from '../../../model/records';
import { findMismatchedConnectionIds } from '../../connectionEnds';
import { createIdAllocator, listModelIds } from '../../identifiers';
import { XSI_NAMESPACE, type XmlNode } from '../../xml/xmlNode';
import { getVersionRules } from '../archiVersion';
import { encodeSettings } from '../codecs/codec';
import {
  createElementCodec,
  createRelationshipCodec,
  FOLDER_CODEC,
  MODEL_CODEC,
  SPECIALIZATION_CODEC,
} from '../codecs/recordCodecs';
import { VIEW_CODEC } from '../codecs/viewCodec';
import { createViewItemCodecs } from '../codecs/viewItemCodecs';
import {
  ARCHI_NAMESPACE,
  CANVAS_NAMESPACE,
  FOLDER_TYPES,
  formatConceptType,
  VIEW_TYPE_NAMES,
} from '../vocabulary';
import { arrangeFolders, type FolderBranch } from './arrangeFolders';
import { chooseVersion } from './chooseVersion';
import { writeDiagram } from './writeDiagram';
import { writeTag, type ArchiWriteContext } from './writeTag';

/** In a reference, Archi takes these for the separator of a list, a URI or a type. */
const RESERVED_ID_CHARACTERS = /[\s#:]/g;
const CONCEPTS_PER_STEP = 200;
/** The weight of one view in the progress, where one concept has the weight 1. */
const VIEW_WEIGHT = 100;

interface Progress {
  writtenCount: number;
  totalCount: number;
}

function createIdFormatter(model: Model): ArchiWriteContext['formatId'] {
  const { generateUniqueId } = createIdAllocator(() => listModelIds(model));
  const replacements = new Map<string, string>();
  return (id) => {
    if (id.search(RESERVED_ID_CHARACTERS) < 0) return id;
    const replacement =
      replacements.get(id) ?? generateUniqueId(id.replace(RESERVED_ID_CHARACTERS, '_'));
    replacements.set(id, replacement);
    return replacement;
  };
}

function writeConcept(concept: Element | Relationship, context: ArchiWriteContext): XmlNode {
  const { model, formatId } = context;
  const isRelationship = 'sourceId' in concept;
  const settings = isRelationship
    ? encodeSettings(createRelationshipCodec(concept.type), concept, concept.archi)
    : encodeSettings(createElementCodec(concept.type), concept, concept.archi);
  const specialization = getSpecialization(model, concept);
  return writeTag('element', {
    attributes: {
      'xsi:type': `archimate:${formatConceptType(concept.type)}`,
      name: settings.name,
      id: formatId(concept.id),
      profiles: specialization && formatId(specialization.id),
      source: isRelationship ? formatId(concept.sourceId) : undefined,
      target: isRelationship ? formatId(concept.targetId) : undefined,
    },
    settings,
    record: concept,
  });
}

function writeView(view: View, context: ArchiWriteContext): XmlNode {
  const children = writeDiagram(view.id, context);
  const settings = encodeSettings(VIEW_CODEC, view, view.archi);
  const kind = view.kind ?? 'diagram';
  // Archi knows a viewpoint only on an ArchiMate view.
  if (view.kind) settings.viewpoint = undefined;
  return writeTag('element', {
    attributes: {
      'xsi:type': VIEW_TYPE_NAMES[kind],
      name: settings.name,
      id: context.formatId(view.id),
      connectionRouterType: settings.connectionRouterType,
    },
    settings,
    record: view,
    children,
  });
}

function* writeFolder(
  { folder, subfolders, members }: FolderBranch,
  context: ArchiWriteContext,
  progress: Progress,
): PausableTask<XmlNode> {
  const settings = encodeSettings(FOLDER_CODEC, folder, folder.archi);
  const subfolderTags: XmlNode[] = [];
  for (const branch of subfolders)
    subfolderTags.push(yield* writeFolder(branch, context, progress));
  const memberTags: XmlNode[] = [];
  for (const member of members) {
    const isView = !('type' in member);
    if (isView || memberTags.length % CONCEPTS_PER_STEP === 0)
      yield progress.writtenCount / progress.totalCount;
    memberTags.push(isView ? writeView(member, context) : writeConcept(member, context));
    progress.writtenCount += isView ? VIEW_WEIGHT : 1;
  }
  return writeTag('folder', {
    attributes: {
      name: settings.name,
      id: context.formatId(folder.id),
      type: folder.section && FOLDER_TYPES[folder.section],
    },
    settings,
    record: folder,
    children: subfolderTags,
    trailingChildren: memberTags,
  });
}

function writeProfile(specialization: Specialization, context: ArchiWriteContext): XmlNode {
  const settings = encodeSettings(SPECIALIZATION_CODEC, specialization, specialization.archi);
  return writeTag('profile', {
    attributes: {
      name: settings.name,
      id: context.formatId(specialization.id),
      imagePath: settings.imagePath,
      conceptType: formatConceptType(specialization.conceptType),
    },
    settings,
    record: specialization,
  });
}

function usesCanvasTypes({ views, nodes, connections }: Model): boolean {
  return (
    [...views.values()].some(({ kind }) => kind === 'canvas') ||
    [...nodes.values(), ...connections.values()].some(({ archi }) =>
      archi?.typeName?.startsWith('canvas:'),
    )
  );
}

/** The tree of Archi's `model.xml`. It meets the rules of Archi's model checker. */
export function* writeArchiModel(model: Model): PausableTask<XmlNode> {
  const { canvas, elements, relationships, views } = model;
  yield* runSubtask(indexViewItems(model), 0, 0);
  const version = chooseVersion(model);
  const codecs = createViewItemCodecs(getVersionRules(version));
  const context = {
    model,
    codecs,
    mismatchedConnectionIds: yield* runSubtask(findMismatchedConnectionIds(model), 0, 0),
    formatId: createIdFormatter(model),
  };
  const totalCount = elements.size + relationships.size + views.size * VIEW_WEIGHT;
  const progress = { writtenCount: 0, totalCount };
  const folderTags: XmlNode[] = [];
  for (const branch of arrangeFolders(model))
    folderTags.push(yield* writeFolder(branch, context, progress));

  const settings = encodeSettings(MODEL_CODEC, canvas, canvas.archi);
  return writeTag('archimate:model', {
    attributes: {
      'xmlns:xsi': XSI_NAMESPACE,
      'xmlns:archimate': ARCHI_NAMESPACE,
      'xmlns:canvas': usesCanvasTypes(model) ? CANVAS_NAMESPACE : undefined,
      name: settings.name,
      id: context.formatId(canvas.exchangeId ?? canvas.id),
      version,
    },
    settings,
    record: canvas,
    children: folderTags,
    trailingChildren: [...model.specializations.values()].map((specialization) =>
      writeProfile(specialization, context),
    ),
  });
}
