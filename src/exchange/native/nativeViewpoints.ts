/** Archi 3 and older store an index into this list. */
const LEGACY_VIEWPOINTS = [
  undefined,
  'Actor Cooperation',
  'Application Behavior',
  'Application Cooperation',
  'Application Structure',
  'Application Usage',
  'Business Function',
  'Business Process Cooperation',
  'Business Process',
  'Product',
  'Implementation and Deployment',
  'Information Structure',
  'Technology Usage',
  'Technology',
  'Layered',
  'Organization',
  'Service Realization',
  'Stakeholder',
  'Goal Realization',
  'Goal Contribution',
  'Principles',
  'Requirements Realization',
  'Motivation',
  'Project',
  'Migration',
  'Implementation and Migration',
];

/** The other ids are their names in snake case. */
const IRREGULAR_VIEWPOINTS = new Map([
  ['capability', 'Capability Map'],
  ['resource', 'Resource Map'],
  ['implementation_deployment', 'Implementation and Deployment'],
  ['implementation_migration', 'Implementation and Migration'],
]);

export function convertNativeViewpoint(viewpointId: string | undefined): string | undefined {
  if (!viewpointId) return undefined;
  if (/^\d+$/.test(viewpointId)) return LEGACY_VIEWPOINTS[Number(viewpointId)];
  return (
    IRREGULAR_VIEWPOINTS.get(viewpointId) ??
    viewpointId.replaceAll('_', ' ').replace(/\b\w/g, (letter) => letter.toUpperCase())
  );
}
