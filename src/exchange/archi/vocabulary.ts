import type { FolderSection, Specialization, View } from '../../model/records';
import { isElementType, isJunctionType } from '../../notation/elementTypes';
import { formatTypeName } from '../schema/typeNames';
import { getLocalName, type XmlNode } from '../xml/xmlNode';

export const ARCHI_NAMESPACE = 'http://www.archimatetool.com/archimate';
export const CANVAS_NAMESPACE = `${ARCHI_NAMESPACE}/canvas`;
export const MODEL_ENTRY_PATH = 'model.xml';

/** Holds the link to a view of anything but a view reference. Archi keeps any feature. */
export const LINKED_VIEW_FEATURE = '#lintel.linkedView';

/** The settings that Archi writes as child tags, in their order. */
export const TEXT_TAG_NAMES = ['documentation', 'purpose', 'hintContent', 'content', 'notes'];

/** The `type` of each standard top-level folder. */
export const FOLDER_TYPES: Record<FolderSection, string> = {
  strategy: 'strategy',
  business: 'business',
  application: 'application',
  technology: 'technology',
  motivation: 'motivation',
  implementation: 'implementation_migration',
  other: 'other',
  relationships: 'relations',
  views: 'diagrams',
};

export const VIEW_TYPE_NAMES: Record<NonNullable<View['kind']> | 'diagram', string> = {
  diagram: 'archimate:ArchimateDiagramModel',
  sketch: 'archimate:SketchModel',
  canvas: 'canvas:CanvasModel',
};

export const CANVAS_CONNECTION_TYPE_NAME = 'canvas:CanvasModelConnection';

/** The name of a concept's class, without a prefix. */
export function formatConceptType(type: Specialization['conceptType']): string {
  if (!isElementType(type)) return `${formatTypeName(type)}Relationship`;
  return isJunctionType(type) ? 'Junction' : type;
}

/** Archi writes a text that a script has set to null as a tag with xsi:nil. */
export function isNil({ attributes }: { attributes: XmlNode['attributes'] }): boolean {
  return attributes['xsi:nil'] === 'true';
}

/** The prefix is usually xsi. A plain `type` attribute means something else in Archi. */
export function isTypeAttribute(name: string): boolean {
  return name.endsWith(':type');
}

/** The local name of the tag's xsi:type. */
export function getTypeName({ attributes }: XmlNode): string {
  const typeName =
    attributes['xsi:type'] ?? attributes[Object.keys(attributes).find(isTypeAttribute) ?? ''];
  return getLocalName(typeName ?? '');
}
