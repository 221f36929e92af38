import type { ScriptedCall } from '../../dev/fakeLlm/scriptedReply';
import type { Model } from '../../src/model/records';
import { createChatHarness } from './chatHarness';
import { buildModel } from './modelBuilder';

export const SHOP_MODEL = buildModel({
  name: 'Shop',
  elements: { Billing: 'ApplicationComponent', Invoicing: 'ApplicationService', Server: 'Node' },
  relationships: [['Billing', 'realization', 'Invoicing']],
});

export async function runCalls(
  calls: ScriptedCall[],
  skillPackId?: string,
  model: Model = SHOP_MODEL,
) {
  const harness = await createChatHarness({ model, skillPackId, replies: [calls] });
  await harness.sendMessage('Build it, add to this view and arrange it');
  return harness;
}
