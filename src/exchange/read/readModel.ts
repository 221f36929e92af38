import { DEFAULT_CANVAS_NAME, DEFAULT_GRID_SIZE } from '../../model/defaults';
import { createId } from '../../model/ids';
import type { Canvas, Model, OrganizationItem } from '../../model/records';
import { convertToOpaqueNode, findChildren, wrapNodes, type XmlNode } from '../xml/xmlNode';
import { readConcepts } from './readConcepts';
import type { ReadContext } from './readContext';
import { readMetadata } from './readMetadata';
import { readProperties, readPropertyDefinitions } from './readProperties';
import { readLabelAndDescription, readNameAndDescription } from './readTexts';
import { findViewpointTags, readViews } from './readViews';

export interface CanvasDefaults {
  /** The canvas name for a model that has none. */
  fallbackName?: string;
  gridSize?: number;
}

function readOrganizationItems(parent: XmlNode, context: ReadContext): OrganizationItem[] {
  return findChildren(parent, 'item').map((tag) =>
    Object.assign(readLabelAndDescription(tag, context), {
      id: tag.attributes.identifier,
      recordId: tag.attributes.identifierRef,
      children: readOrganizationItems(tag, context),
    }),
  );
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
  const { metadata, properties: metadataProperties } = readMetadata(root, context.log);
  const [viewpointDefinitions] = wrapNodes('viewpoints', findViewpointTags(root));

  const canvas: Canvas = {
    id: createId(),
    exchangeId: root.attributes.identifier || context.ids.inventId('id-model'),
    exchangeVersion: root.attributes.version,
    ...texts,
    name: texts.name.trim() ? texts.name : fallbackName,
    snapToGrid: true,
    gridSize,
    properties: [...readProperties(root, context), ...metadataProperties],
    propertyDefinitions,
    organizations: findChildren(root, 'organizations').map((tree) =>
      readOrganizationItems(tree, context),
    ),
    metadata,
    viewpointDefinitions: viewpointDefinitions && convertToOpaqueNode(viewpointDefinitions),
  };
  const { elements, relationships } = concepts;
  return { canvas, elements, relationships, ...viewTables };
}
