import { exportModel } from '../src/exchange/exportModel';
import { importModel } from '../src/exchange/importModel';
import { applyCommands } from '../src/model/commands/applyCommands';
import type { Command } from '../src/model/commands/command';
import { findElementsByName } from '../src/model/identity';
import { getElementNodes, getFirstView } from '../src/model/queries/queries';
import type { Model } from '../src/model/records';
import { createSampleModel } from './sampleModel';

function applyAll(model: Model, commands: Command[]): Model {
  return applyCommands(model, commands, 'pro').model;
}

/** The sample model as it was sent to a colleague, as it came back, and the edits made meanwhile. */
export function createSampleUpdate() {
  // Through a file, so that the ids are those that an import of the sent model gives.
  const imported = importModel(Buffer.from(exportModel(createSampleModel())));
  if (imported.code === 'refused') throw new Error(`sample was refused: ${imported.refusal.code}`);
  const sample = imported.model;
  const findId = (name: string) => findElementsByName(sample, name)[0]?.id ?? name;
  const updateElement = (name: string, fields: Command<'updateElement'>['fields']): Command => ({
    type: 'updateElement',
    id: findId(name),
    fields,
  });
  const setOwner = (value: string) =>
    updateElement('Billing', { properties: [{ name: 'Owner', value }] });
  const billing = getElementNodes(sample, findId('Billing'))[0];
  const viewId = getFirstView(sample).id;
  const content = { kind: 'element', elementId: 'gateway' } as const;
  const position = { x: (billing?.x ?? 0) + 220, y: billing?.y ?? 0 };

  const sent = applyAll(sample, [
    setOwner('Finance'),
    updateElement('Handle order', { name: 'Process order' }),
  ]);
  const returned = applyAll(sent, [
    setOwner('Shared services'),
    updateElement('Handle order', { name: 'Handle order' }),
    { type: 'deleteRecords', ids: [findId('PostgreSQL')] },
    {
      type: 'createElement',
      id: 'gateway',
      elementType: 'ApplicationComponent',
      fields: { name: 'Payment gateway' },
    },
    {
      type: 'createRelationship',
      id: 'gateway-serves',
      relationshipType: 'serving',
      sourceId: 'gateway',
      targetId: findId('Billing'),
    },
    { type: 'createNode', id: 'gateway-node', viewId, content, position },
    { type: 'showRelationships', nodeIds: ['gateway-node'] },
    { type: 'createView', id: 'providers', fields: { name: 'Payment providers' } },
    { type: 'createNode', id: 'provider-node', viewId: 'providers', content, position },
  ]);
  return {
    sent,
    returnedXml: exportModel(returned),
    localCommands: [
      setOwner('Finance IT'),
      updateElement('Customer', { description: 'Orders online.' }),
    ],
  };
}
