import { DEFAULT_CANVAS_NAME, DEFAULT_GRID_SIZE } from '../../model/defaults';
import { createId } from '../../model/ids';
import type { Canvas, Model } from '../../model/records';
import { convertToOpaqueNode, wrapNodes, type XmlNode } from '../xml/xmlNode';
import { readConcepts } from './readConcepts';
import { readId, type ReadContext } from './readContext';
import { readMetadata } from './readMetadata';
import { readOrganizations } from './readOrganizations';
import { readProperties, readPropertyDefinitions } from './readProperties';
import { readNameAndDescription } from './readTexts';
import { findViewpointTags, readViews } from './readViews';

export interface CanvasDefaults {
  /** The canvas name for a model that has none. */
  fallbackName?: string;
  gridSize?: number;
}

/** Builds the records from a tree that conforms to the schema. The model may have no view yet. */
export function readModel(
  root: XmlNode,
  context: ReadContext,
  { fallbackName = DEFAULT_CANVAS_NAME, gridSize = DEFAULT_GRID_SIZE }: CanvasDefaults,
): Model {
  const propertyDefinitions = readPropertyDefinitions(root, context);
  const concepts = readConcepts(root, context);
  const viewTables = readViews(root, concepts, context);
  const texts = readNameAndDescription(root, context);
  const isNamed = texts.name.trim() !== '';
  if (!isNamed) context.log.addNotice('unnamedModel');
  const { metadata, properties: metadataProperties } = readMetadata(root, context.log);
  const [viewpointDefinitions] = wrapNodes('viewpoints', findViewpointTags(root));

  const canvas: Canvas = {
    id: createId(),
    originalFormat: 'exchange',
    exchangeId: readId(root, context),
    exchangeVersion: root.attributes.version,
    ...texts,
    name: isNamed ? texts.name : fallbackName,
    snapToGrid: true,
    gridSize,
    properties: [...readProperties(root, context), ...metadataProperties],
    propertyDefinitions,
    organizations: [],
    metadata,
    viewpointDefinitions: viewpointDefinitions && convertToOpaqueNode(viewpointDefinitions),
  };
  const { elements, relationships } = concepts;
  const { folders, organizations } = readOrganizations(
    root,
    { ...concepts, ...viewTables },
    context,
  );
  return {
    canvas: { ...canvas, organizations },
    elements,
    relationships,
    ...viewTables,
    folders,
    specializations: new Map(),
    images: new Map(),
  };
}
