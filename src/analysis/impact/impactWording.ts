import { getConceptDisplayName } from '../../model/queries/queries';
import type { Model } from '../../model/records';
import { formatCount, formatRowPhrase, getRelationshipPhrase } from '../../model/wording/wording';
import type { ImpactLink } from './impactLinks';
import type { DependencyKind, ImpactDirection } from './impactRule';
import type { Impact } from './traceImpact';

export const DIRECTION_LABELS: Record<ImpactDirection, string> = {
  affects: 'What it affects',
  needs: 'What it needs',
};

export const KIND_LABELS: Record<DependencyKind, string> = {
  structure: 'Structure',
  serving: 'Serving',
  flow: 'Flow',
  access: 'Access',
  influence: 'Influence',
};

export function getImpactTitle(model: Model, { subjectId, rule }: Impact): string {
  const name = getConceptDisplayName(model, subjectId);
  return rule.direction === 'affects' ? `If ${name} goes` : `What ${name} needs`;
}

/** "5 elements are affected". */
export function formatImpactCount({ entries, rule }: Impact): string {
  const participle = rule.direction === 'affects' ? 'affected' : 'needed';
  return entries.length === 0
    ? `Nothing is ${participle}`
    : `${formatCount(entries.length, 'element is', 'elements are')} ${participle}`;
}

/** The verb phrase whose subject is the end `endId` of `link`. */
function getLinkPhrase(link: ImpactLink, endId: string, direction: ImpactDirection): string {
  const isFromEnd = endId === link.fromId;
  const relationship = link.relationships.at(isFromEnd ? 0 : -1);
  if (!relationship)
    return isFromEnd === (direction === 'affects') ? 'contains' : 'is drawn inside';
  return getRelationshipPhrase(
    relationship,
    relationship.sourceId === endId ? 'outgoing' : 'incoming',
  );
}

/** Why the step reaches its element: "Realized by Billing". */
export function formatLinkReason(model: Model, { rule }: Impact, link: ImpactLink): string {
  const phrase = formatRowPhrase(getLinkPhrase(link, link.toId, rule.direction));
  return `${phrase} ${getConceptDisplayName(model, link.fromId)}`;
}

/** "Billing realizes Invoicing". */
export function formatLinkSentence(model: Model, { rule }: Impact, link: ImpactLink): string {
  return [
    getConceptDisplayName(model, link.fromId),
    getLinkPhrase(link, link.fromId, rule.direction),
    getConceptDisplayName(model, link.toId),
  ].join(' ');
}

/** "5 elements are affected, following structure, serving for up to 2 steps." */
export function describeImpact(impact: Impact): string {
  const { kinds, maxDepth } = impact.rule;
  const kindList = kinds.map((kind) => KIND_LABELS[kind].toLowerCase()).join(', ');
  const depthClause = maxDepth === undefined ? '' : ` for up to ${formatCount(maxDepth, 'step')}`;
  return `${formatImpactCount(impact)}, following ${kindList}${depthClause}.`;
}
