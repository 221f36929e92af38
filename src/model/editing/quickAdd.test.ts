import { applyOrThrow, buildModel } from '../../../test/support/modelBuilder';
import { getConceptDisplayName, getFirstView } from '../queries/queries';
import type { Model } from '../records';
import { reverseEnds } from './connecting';
import { getLikelyTypes } from './likelyTypes';
import { planConnection, planConnectionCorrection, planNode, planNodeCorrection } from './quickAdd';

const BASE_MODEL = buildModel({
  elements: {
    Clerk: 'BusinessActor',
    CRM: 'ApplicationComponent',
    Billing: 'ApplicationComponent',
  },
});
const viewId = getFirstView(BASE_MODEL).id;
const DROP = { viewId, center: { x: 110, y: 300 } };
const ENDS = { sourceId: 'CRM-node', targetId: 'Billing-node' };

function listRelationships(model: Model): string[] {
  return [...model.relationships.values()].map(({ sourceId, type, targetId }) =>
    [getConceptDisplayName(model, sourceId), type, getConceptDisplayName(model, targetId)].join(
      ' ',
    ),
  );
}

describe('a connected node', () => {
  const plan = planNode(BASE_MODEL, 'BusinessRole', DROP, 'Clerk-node');
  const model = applyOrThrow(BASE_MODEL, plan.commands);
  const correctType = (type) => applyOrThrow(model, planNodeCorrection(model, plan, type).commands);

  it('gets the most usual relationship', () => {
    expect(listRelationships(model)).toEqual(['Clerk assignment Business role']);
  });

  it('gets the most usual relationship of a corrected type', () => {
    expect(listRelationships(correctType('BusinessObject'))).toEqual([
      'Clerk access Business object',
    ]);
  });

  it('points at its source where only that direction has a specific type', () => {
    const orderModel = buildModel({ elements: { Order: 'DataObject' } });
    const drop = { ...DROP, viewId: getFirstView(orderModel).id };
    const { commands } = planNode(orderModel, 'ApplicationComponent', drop, 'Order-node');
    expect(listRelationships(applyOrThrow(orderModel, commands))).toEqual([
      'Application component access Order',
    ]);
  });

  it('becomes a note on a plain line', () => {
    const { elements, relationships, connections } = correctType('note');
    expect(elements.size).toBe(3);
    expect(relationships.size).toBe(0);
    expect(connections.size).toBe(1);
  });
});

describe('a corrected connection', () => {
  function correctConnection(baseModel: Model, ends, type?) {
    const plan = planConnection(baseModel, viewId, ENDS);
    const model = applyOrThrow(baseModel, plan.commands);
    const { commands } = planConnectionCorrection(model, viewId, plan, ends, type);
    return listRelationships(applyOrThrow(model, commands));
  }

  it('replaces the guessed relationship', () => {
    expect(correctConnection(BASE_MODEL, ENDS, 'flow')).toEqual(['CRM flow Billing']);
  });

  it('can be reversed', () => {
    expect(correctConnection(BASE_MODEL, reverseEnds(ENDS))).toEqual(['Billing serving CRM']);
  });

  it('keeps a relationship that the model had before', () => {
    const model = applyOrThrow(BASE_MODEL, [
      {
        type: 'createRelationship',
        id: 'R',
        relationshipType: 'serving',
        sourceId: 'CRM',
        targetId: 'Billing',
      },
    ]);
    expect(correctConnection(model, ENDS, 'flow')).toEqual([
      'CRM serving Billing',
      'CRM flow Billing',
    ]);
  });
});

describe('the likely types', () => {
  it('start with the last used', () => {
    expect(getLikelyTypes(BASE_MODEL, viewId, 'pro').slice(0, 2)).toEqual([
      'ApplicationComponent',
      'BusinessActor',
    ]);
  });

  it('start with what the source type usually leads to', () => {
    expect(getLikelyTypes(BASE_MODEL, viewId, 'pro', 'BusinessActor')[0]).toBe('BusinessRole');
  });

  it('leave out what the tier locks', () => {
    expect(getLikelyTypes(BASE_MODEL, viewId, 'free', 'WorkPackage')).not.toContain('Deliverable');
  });

  it('keep to the viewpoint', () => {
    const model = applyOrThrow(BASE_MODEL, [
      { type: 'updateView', id: viewId, fields: { viewpoint: 'Motivation' } },
    ]);
    expect(getLikelyTypes(model, viewId, 'pro')).not.toContain('ApplicationComponent');
  });
});
