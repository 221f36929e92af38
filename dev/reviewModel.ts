import type { Command } from '../src/model/commands/command';
import { getFirstView } from '../src/model/queries/queries';
import type { Model } from '../src/model/records';
import { applyOrThrow, buildModel } from '../test/support/modelBuilder';

const LONG_NAME =
  'Consolidated cross-border settlement and reconciliation service for wholesale, retail and marketplace partner channels';

function buildNodeCommand(viewId: string, elementId: string, x: number): Command {
  const content = { kind: 'element', elementId } as const;
  return {
    type: 'createNode',
    id: `${elementId}-${viewId}`,
    viewId,
    content,
    position: { x, y: 40 },
  };
}

function buildStatusCommand(id: string, value: string): Command {
  return { type: 'updateElement', id, fields: { properties: [{ name: 'Status', value }] } };
}

/** A colleague's model as it might arrive: several views, a second language and some faults. */
export function createReviewModel(): Model {
  const baseModel = buildModel({
    name: 'Claims review',
    elements: {
      'Handle claim': { type: 'BusinessProcess', x: 40, y: 40 },
      'Fast payout': { type: 'Goal', x: 260, y: 40 },
      Portal: { type: 'ApplicationComponent', x: 40, y: 180 },
      Ledger: { type: 'ApplicationComponent', x: 260, y: 180 },
      Claim: { type: 'DataObject', x: 40, y: 320 },
      Settlement: { type: 'ApplicationService', x: 260, y: 320 },
    },
    relationships: [
      ['Portal', 'serving', 'Handle claim'],
      ['Portal', 'flow', 'Ledger'],
      ['Portal', 'access', 'Claim'],
      ['Ledger', 'realization', 'Settlement'],
      ['Handle claim', 'influence', 'Fast payout'],
      ['Claim', 'association', 'Settlement'],
    ],
  });
  const viewId = getFirstView(baseModel).id;
  const model = applyOrThrow(baseModel, [
    buildStatusCommand('Portal', 'Live'),
    buildStatusCommand('Ledger', 'Retiring'),
    {
      type: 'updateElement',
      id: 'Settlement',
      fields: {
        name: LONG_NAME,
        description: 'Pays each approved claim and books it overnight.',
        nameTranslations: { index: 0, others: [{ language: 'de', text: 'Abrechnungsdienst' }] },
      },
    },
    { type: 'createElement', id: 'Mainframe', elementType: 'Node', fields: { name: 'Mainframe' } },
    { type: 'createElement', id: 'Archive', elementType: 'Node', fields: { name: 'Archive' } },
    {
      type: 'createRelationship',
      id: 'Mainframe-serving-Ledger',
      relationshipType: 'serving',
      sourceId: 'Mainframe',
      targetId: 'Ledger',
    },
    { type: 'createView', id: 'hosting', fields: { name: 'Hosting', viewpoint: 'Layered' } },
    buildNodeCommand('hosting', 'Mainframe', 40),
    buildNodeCommand('hosting', 'Ledger', 260),
    { type: 'showRelationships', nodeIds: ['Mainframe-hosting'] },
    { type: 'createView', id: 'target', fields: { name: 'Target state' } },
    {
      type: 'createNode',
      id: 'note',
      viewId,
      content: { kind: 'note' },
      position: { x: 40, y: 440 },
      fields: { label: 'Agreed in the March workshop' },
    },
    {
      type: 'createNode',
      id: 'reference',
      viewId,
      content: { kind: 'note', referencedViewId: 'hosting' },
      position: { x: 260, y: 440 },
    },
    {
      type: 'createConnection',
      id: 'line',
      viewId,
      sourceId: 'note',
      targetId: 'Claim-node',
      fields: { label: 'see minutes' },
    },
  ]);

  // Only an import can add a forbidden relationship, so it bypasses the commands.
  const relationships = [...model.relationships].map(([id, relationship]) =>
    id === 'Claim-association-Settlement'
      ? ([id, { ...relationship, type: 'access', name: 'lookup' }] as const)
      : ([id, relationship] as const),
  );
  return { ...model, relationships: new Map(relationships) };
}
