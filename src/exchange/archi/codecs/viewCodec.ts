import type { View } from '../../../model/records';
import { findViewpointName } from '../../../notation/viewpoints';
import type { Codec } from './codec';
import { decodeTexts, encodeTexts, type Texts } from './recordCodecs';

const MANHATTAN_ROUTER = '2';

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

function decodeViewpoint(viewpointId: string | undefined): string | undefined {
  if (!viewpointId) return undefined;
  if (/^\d+$/.test(viewpointId)) return LEGACY_VIEWPOINTS[Number(viewpointId)];
  return (
    IRREGULAR_VIEWPOINTS.get(viewpointId) ??
    viewpointId.replaceAll('_', ' ').replace(/\b\w/g, (letter) => letter.toUpperCase())
  );
}

/** Undefined for a viewpoint outside the standard, for which Archi has no id. */
export function encodeViewpoint(viewpoint: string | undefined): string | undefined {
  const name = findViewpointName(viewpoint);
  const irregular = [...IRREGULAR_VIEWPOINTS].find(([, candidate]) => candidate === name);
  return irregular?.[0] ?? name?.toLowerCase().replaceAll(' ', '_');
}

export const VIEW_CODEC: Codec<Texts & Pick<View, 'viewpoint' | 'routing'>> = {
  decode: (settings) => ({
    ...decodeTexts(settings),
    viewpoint: decodeViewpoint(settings.viewpoint),
    routing: settings.connectionRouterType === MANHATTAN_ROUTER ? 'manhattan' : undefined,
  }),
  encode: (fields) => ({
    ...encodeTexts(fields),
    viewpoint: encodeViewpoint(fields.viewpoint),
    connectionRouterType: fields.routing === 'manhattan' ? MANHATTAN_ROUTER : undefined,
  }),
};
