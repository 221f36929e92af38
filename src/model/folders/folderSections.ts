import { getLayer, isElementType, type ElementType } from '../../notation/elementTypes';
import type { Layer } from '../../notation/layers';
import type { RelationshipType } from '../../notation/relationshipTypes';
import type { Element, FolderSection, Relationship, View } from '../records';

export type FolderMember = Element | Relationship | View;

/** The names of the standard top-level folders, in their order. */
export const SECTION_NAMES: Record<FolderSection, string> = {
  strategy: 'Strategy',
  business: 'Business',
  application: 'Application',
  technology: 'Technology & Physical',
  motivation: 'Motivation',
  implementation: 'Implementation & Migration',
  other: 'Other',
  relationships: 'Relations',
  views: 'Views',
};

export const FOLDER_SECTIONS = Object.keys(SECTION_NAMES) as FolderSection[];

function getLayerSection(layer: Layer): FolderSection {
  return layer === 'physical' ? 'technology' : layer;
}

export function getTypeSection(type: ElementType | RelationshipType): FolderSection {
  return isElementType(type) ? getLayerSection(getLayer(type)) : 'relationships';
}

export function getMemberSection(member: FolderMember): FolderSection {
  return 'type' in member ? getTypeSection(member.type) : 'views';
}
