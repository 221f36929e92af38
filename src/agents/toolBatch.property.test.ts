import fc from 'fast-check';

import { createChatHarness, flushPromises } from '../../test/support/chatHarness';
import { buildModel } from '../../test/support/modelBuilder';
import { findDanglingReferences } from '../model/queries/integrity';
import { isRelationshipAllowed } from '../model/commands/relationshipValidity';
import { TOOL_NAMES } from './tools/toolNames';

const nameArbitrary = fc.constantFrom('A', 'B', 'C', 'new', 'Node:new', '', '"\n<😀');
const commonArguments = {
  name: nameArbitrary,
  element: nameArbitrary,
  source: nameArbitrary,
  target: nameArbitrary,
  about: nameArbitrary,
  text: nameArbitrary,
  query: nameArbitrary,
  elements: fc.array(nameArbitrary, { maxLength: 2 }),
  view: fc.constantFrom(null, null, 'Main view', 'new'),
  algorithm: fc.constantFrom('layered', 'grid'),
  duplicates: fc.array(nameArbitrary, { maxLength: 2 }),
  folder: nameArbitrary,
  columns: fc.array(nameArbitrary, { maxLength: 2 }),
  findings: fc.constantFrom(['unused-element'], ['empty-view'], ['nesting-without-relationship']),
  group: fc.constantFrom(null, 'Group'),
  inside: fc.constantFrom(null, null, 'A', 'C'),
  side: fc.constantFrom(null, 'top', 'left'),
  color: fc.constantFrom('red', 'none'),
};
const callArbitrary = fc.constantFrom(...TOOL_NAMES).chain((name) => {
  const type = name.endsWith('relationship')
    ? fc.constantFrom('flow', 'serving', 'access', 'association')
    : fc.constantFrom('Node', 'DataObject', 'Grouping', 'AndJunction');
  const toolArguments = fc.oneof(
    { weight: 9, arbitrary: fc.record({ ...commonArguments, type }) },
    { weight: 1, arbitrary: fc.jsonValue({ maxDepth: 1 }) },
  );
  return toolArguments.map((value) => ({ name, arguments: value }));
});

it('any batch ends without a failure and leaves a valid model', async () => {
  const harness = await createChatHarness();
  const skillPackId = await harness.stores.skillPacks.getState().savePack({
    name: 'Every tool',
    description: '',
    suggestions: [],
    agents: [{ role: 'Tester', systemPrompt: 'Test.', tools: [...TOOL_NAMES] }],
  });

  await fc.assert(
    fc.asyncProperty(fc.array(callArbitrary, { maxLength: 20, size: 'max' }), async (calls) => {
      const { stores, sendMessage, getMessages, getModel } = await createChatHarness({
        services: harness.services,
        skillPackId,
        replies: [calls],
        model: buildModel({
          elements: { A: 'ApplicationComponent', B: 'ApplicationComponent', C: 'Node' },
          relationships: [['A', 'flow', 'B']],
        }),
      });
      stores.feedback.setState({ requestConfirmation: async () => calls.length % 2 === 0 });

      await sendMessage();
      await flushPromises();

      const model = getModel();
      expect(getMessages().at(-1)?.failure).toBeUndefined();
      expect(findDanglingReferences(model)).toEqual([]);
      expect(
        [...model.relationships.values()].filter((item) => !isRelationshipAllowed(model, item)),
      ).toEqual([]);
    }),
    { seed: 4, numRuns: 60 },
  );
});
