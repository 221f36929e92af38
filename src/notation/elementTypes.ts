import type { GlyphName } from './glyphs';
import type { Layer } from './layers';

export type CornerStyle = 'cut' | 'none' | 'round' | 'square';

export interface ElementDefinition {
  label: string;
  layer: Layer;
  glyph: GlyphName;
  corner: CornerStyle;
  /** Core types can be created on the free tier. */
  isCore: boolean;
}

function defineType(
  label: string,
  layer: Layer,
  glyph: GlyphName,
  corner: CornerStyle,
  tier: 'core' | 'pro',
): ElementDefinition {
  return { label, layer, glyph, corner, isCore: tier === 'core' };
}

/** Keys are the exchange format's xsi:type names, in palette order. */
export const ELEMENT_DEFINITIONS = {
  Resource: defineType('Resource', 'strategy', 'resource', 'square', 'pro'),
  Capability: defineType('Capability', 'strategy', 'capability', 'round', 'core'),
  ValueStream: defineType('Value stream', 'strategy', 'valueStream', 'round', 'pro'),
  CourseOfAction: defineType('Course of action', 'strategy', 'courseOfAction', 'round', 'pro'),
  BusinessActor: defineType('Business actor', 'business', 'actor', 'square', 'core'),
  BusinessRole: defineType('Business role', 'business', 'role', 'square', 'core'),
  BusinessCollaboration: defineType(
    'Business collaboration',
    'business',
    'collaboration',
    'square',
    'pro',
  ),
  BusinessInterface: defineType('Business interface', 'business', 'interface', 'square', 'pro'),
  BusinessProcess: defineType('Business process', 'business', 'process', 'round', 'core'),
  BusinessFunction: defineType('Business function', 'business', 'function', 'round', 'core'),
  BusinessInteraction: defineType(
    'Business interaction',
    'business',
    'interaction',
    'round',
    'pro',
  ),
  BusinessEvent: defineType('Business event', 'business', 'event', 'round', 'core'),
  BusinessService: defineType('Business service', 'business', 'service', 'round', 'core'),
  BusinessObject: defineType('Business object', 'business', 'object', 'square', 'core'),
  Contract: defineType('Contract', 'business', 'contract', 'square', 'pro'),
  Representation: defineType('Representation', 'business', 'representation', 'square', 'pro'),
  Product: defineType('Product', 'business', 'product', 'square', 'pro'),
  ApplicationComponent: defineType(
    'Application component',
    'application',
    'component',
    'square',
    'core',
  ),
  ApplicationCollaboration: defineType(
    'Application collaboration',
    'application',
    'collaboration',
    'square',
    'pro',
  ),
  ApplicationInterface: defineType(
    'Application interface',
    'application',
    'interface',
    'square',
    'core',
  ),
  ApplicationFunction: defineType(
    'Application function',
    'application',
    'function',
    'round',
    'core',
  ),
  ApplicationInteraction: defineType(
    'Application interaction',
    'application',
    'interaction',
    'round',
    'pro',
  ),
  ApplicationProcess: defineType('Application process', 'application', 'process', 'round', 'pro'),
  ApplicationEvent: defineType('Application event', 'application', 'event', 'round', 'pro'),
  ApplicationService: defineType('Application service', 'application', 'service', 'round', 'core'),
  DataObject: defineType('Data object', 'application', 'object', 'square', 'core'),
  Node: defineType('Node', 'technology', 'node', 'square', 'core'),
  Device: defineType('Device', 'technology', 'device', 'square', 'core'),
  SystemSoftware: defineType('System software', 'technology', 'systemSoftware', 'square', 'core'),
  TechnologyCollaboration: defineType(
    'Technology collaboration',
    'technology',
    'collaboration',
    'square',
    'pro',
  ),
  TechnologyInterface: defineType(
    'Technology interface',
    'technology',
    'interface',
    'square',
    'pro',
  ),
  Path: defineType('Path', 'technology', 'path', 'square', 'pro'),
  CommunicationNetwork: defineType(
    'Communication network',
    'technology',
    'communicationNetwork',
    'square',
    'core',
  ),
  TechnologyFunction: defineType('Technology function', 'technology', 'function', 'round', 'pro'),
  TechnologyProcess: defineType('Technology process', 'technology', 'process', 'round', 'pro'),
  TechnologyInteraction: defineType(
    'Technology interaction',
    'technology',
    'interaction',
    'round',
    'pro',
  ),
  TechnologyEvent: defineType('Technology event', 'technology', 'event', 'round', 'pro'),
  TechnologyService: defineType('Technology service', 'technology', 'service', 'round', 'core'),
  Artifact: defineType('Artifact', 'technology', 'artifact', 'square', 'core'),
  Equipment: defineType('Equipment', 'physical', 'equipment', 'square', 'pro'),
  Facility: defineType('Facility', 'physical', 'facility', 'square', 'core'),
  DistributionNetwork: defineType(
    'Distribution network',
    'physical',
    'distributionNetwork',
    'square',
    'pro',
  ),
  Material: defineType('Material', 'physical', 'material', 'square', 'pro'),
  Stakeholder: defineType('Stakeholder', 'motivation', 'role', 'cut', 'core'),
  Driver: defineType('Driver', 'motivation', 'driver', 'cut', 'pro'),
  Assessment: defineType('Assessment', 'motivation', 'assessment', 'cut', 'pro'),
  Goal: defineType('Goal', 'motivation', 'goal', 'cut', 'core'),
  Outcome: defineType('Outcome', 'motivation', 'outcome', 'cut', 'pro'),
  Principle: defineType('Principle', 'motivation', 'principle', 'cut', 'pro'),
  Requirement: defineType('Requirement', 'motivation', 'requirement', 'cut', 'core'),
  Constraint: defineType('Constraint', 'motivation', 'constraint', 'cut', 'pro'),
  Meaning: defineType('Meaning', 'motivation', 'meaning', 'cut', 'pro'),
  Value: defineType('Value', 'motivation', 'value', 'cut', 'pro'),
  WorkPackage: defineType('Work package', 'implementation', 'workPackage', 'round', 'core'),
  Deliverable: defineType('Deliverable', 'implementation', 'deliverable', 'square', 'pro'),
  ImplementationEvent: defineType(
    'Implementation event',
    'implementation',
    'event',
    'round',
    'pro',
  ),
  Plateau: defineType('Plateau', 'implementation', 'plateau', 'square', 'pro'),
  Gap: defineType('Gap', 'implementation', 'gap', 'square', 'pro'),
  Location: defineType('Location', 'other', 'location', 'square', 'pro'),
  Grouping: defineType('Grouping', 'other', 'grouping', 'square', 'core'),
  AndJunction: defineType('And junction', 'other', 'andJunction', 'none', 'core'),
  OrJunction: defineType('Or junction', 'other', 'orJunction', 'none', 'core'),
};

export type ElementType = keyof typeof ELEMENT_DEFINITIONS;

export const ELEMENT_TYPES = Object.keys(ELEMENT_DEFINITIONS) as ElementType[];

export function isElementType(value: string): value is ElementType {
  return Object.hasOwn(ELEMENT_DEFINITIONS, value);
}

export function isJunctionType(type: ElementType): boolean {
  return type === 'AndJunction' || type === 'OrJunction';
}

export function getLayer(type: ElementType): Layer {
  return ELEMENT_DEFINITIONS[type].layer;
}

export function getElementTypesInLayer(layer: Layer): ElementType[] {
  return ELEMENT_TYPES.filter((type) => getLayer(type) === layer);
}
