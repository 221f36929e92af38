import { runSubtask, type PausableTask } from '../../tasks/pausableTask';
import { DEFAULT_GRID_SIZE } from '../../model/defaults';
import { createId } from '../../model/ids';
import type { Canvas, Model } from '../../model/records';
import { createTagDescriber } from '../describeNode';
import { createIdAllocator } from '../identifiers';
import type { NoticeLog } from '../report';
import { convertToOpaqueNode, indexById, wrapNodes, type XmlNode } from '../xml/xmlNode';
import { readConcepts } from './readConcepts';
import { readId, type ReadContext } from './readContext';
import { readMetadata } from './readMetadata';
import { readOrganizations } from './readOrganizations';
import { readProperties, readPropertyDefinitions } from './readProperties';
import { readSpecializations } from './readSpecializations';
import { readNameAndDescription } from './readTexts';
import { findViewpointTags, readViews } from './readViews';

/** Builds the records from a tree that conforms to the schema. The model may have no view and no name yet. */
export function* readModel(
  root: XmlNode,
  log: NoticeLog,
  language: string | undefined,
): PausableTask<Model> {
  const context: ReadContext = {
    log,
    describeTag: createTagDescriber(root),
    ids: createIdAllocator(() => indexById(root, 'identifier').keys()),
    language,
    propertyDefinitions: new Map(),
    stylesByTag: new Map(),
  };
  const propertyDefinitions = readPropertyDefinitions(root, context);
  const concepts = yield* runSubtask(readConcepts(root, context), 0, 0.3);
  const viewTables = yield* runSubtask(readViews(root, concepts, context), 0.3, 0.9);
  const texts = readNameAndDescription(root, context);
  const { metadata, properties: metadataProperties } = readMetadata(root, context.log);
  const [viewpointDefinitions] = wrapNodes('viewpoints', findViewpointTags(root));

  const canvas: Canvas = {
    id: createId(),
    originalFormat: 'exchange',
    exchangeId: readId(root, context),
    exchangeVersion: root.attributes.version,
    ...texts,
    snapToGrid: true,
    gridSize: DEFAULT_GRID_SIZE,
    properties: [...readProperties(root, context), ...metadataProperties],
    propertyDefinitions,
    organizations: [],
    metadata,
    viewpointDefinitions: viewpointDefinitions && convertToOpaqueNode(viewpointDefinitions),
  };
  const { elements, relationships } = concepts;
  const { folders, organizations } = yield* runSubtask(
    readOrganizations(root, { ...concepts, ...viewTables }, context),
    0.9,
    1,
  );
  yield 1;
  return {
    canvas: { ...canvas, organizations },
    elements,
    relationships,
    ...viewTables,
    folders,
    specializations: readSpecializations(concepts),
    images: new Map(),
  };
}
