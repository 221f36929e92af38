import { createChatHarness } from '../../../test/support/chatHarness';
import { createTestStores } from '../../../test/support/testServices';
import type { SkillPackContent } from '../../agents/skillPack';

const CONTENT: SkillPackContent = {
  name: 'Review',
  description: '',
  suggestions: [],
  agents: [{ role: 'Reviewer', systemPrompt: 'Review.', tools: ['check_model'] }],
};

async function createChatWithOwnPack() {
  const harness = await createChatHarness();
  const skillPackId = await harness.stores.skillPacks.getState().savePack(CONTENT);
  harness.stores.chats.getState().updateSession(harness.canvasId, { skillPackId });
  return { ...harness, skillPackId };
}

describe("a pack of the user's own", () => {
  it('has its latest edit after a restart', async () => {
    const { stores, services, skillPackId } = await createChatWithOwnPack();
    await stores.skillPacks.getState().savePack({ ...CONTENT, name: 'Audit' }, skillPackId);
    const { skillPacks } = (await createTestStores({ services })).stores;
    await skillPacks.getState().loadPacks();
    expect(skillPacks.getState().packs.filter(({ bundled }) => !bundled)).toEqual([
      { ...CONTENT, name: 'Audit', id: skillPackId, bundled: false },
    ]);
  });

  it('gives its agent only the listed tools', async () => {
    const harness = await createChatWithOwnPack();
    await harness.sendMessage();
    expect(harness.requests[0]?.toolNames).toEqual(['check_model']);
  });

  it('is replaced by the default pack in a chat once it is deleted', async () => {
    const harness = await createChatWithOwnPack();
    await harness.stores.skillPacks.getState().deletePack(harness.skillPackId);
    await harness.sendMessage();
    expect(harness.getMessages().at(-1)?.agentRole).toBe('Enterprise architect');
  });
});
