import type { Model } from '../../src/model/records';
import { applyOrThrow, buildModel } from './modelBuilder';

export const JOINT_CONNECTION_ID = 'Web shop-flow-Billing-connection';

/** Snap is on with a grid of 20, and the one connection has a joint at (200, 100). */
export function buildJointModel(): Model {
  const model = buildModel({
    elements: {
      'Web shop': { type: 'ApplicationComponent', x: -40, y: 200 },
      Billing: { type: 'ApplicationComponent', x: 300, y: 200 },
    },
    relationships: [['Web shop', 'flow', 'Billing']],
  });
  return applyOrThrow(model, [
    { type: 'setJoints', connectionId: JOINT_CONNECTION_ID, joints: [{ x: 200, y: 100 }] },
  ]);
}
