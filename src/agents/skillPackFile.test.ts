import { BUNDLED_SKILL_PACKS } from './bundledPacks';
import { formatSkillPackFile, readSkillPackFile } from './skillPackFile';

const AGENT = { role: 'Reviewer', systemPrompt: 'Review.', tools: ['check_model'] };
const PACK = { format: 'lintel-skill-pack', version: 1, name: 'Review', agents: [AGENT] };

function readText(text: string) {
  return readSkillPackFile({
    name: 'pack.json',
    readBytes: async () => new TextEncoder().encode(text),
  });
}

describe('a skill pack file', () => {
  it.each(BUNDLED_SKILL_PACKS)('round-trips $name', async (pack) => {
    const { name, description, suggestions, agents } = pack;
    expect(await readText(formatSkillPackFile(pack))).toEqual({
      isOk: true,
      content: { name, description, suggestions, agents },
    });
  });

  it('may start with a byte order mark', async () => {
    expect((await readText(`\uFEFF${JSON.stringify(PACK)}`)).isOk).toBe(true);
  });

  it('cannot set an id or claim to be bundled', async () => {
    expect(await readText(JSON.stringify({ ...PACK, id: 'view-manager', bundled: true }))).toEqual({
      isOk: true,
      content: { name: 'Review', description: '', suggestions: [], agents: [AGENT] },
    });
  });

  it.each<[string, unknown]>([
    ['It lacks "format": "lintel-skill-pack" or a "version".', [1, 2]],
    ['It needs a newer version of Lintel.', { ...PACK, version: 2 }],
    ['name: Enter a name.', { ...PACK, name: '  ' }],
    ['agents: Add at least one agent.', { ...PACK, agents: [] }],
    [
      'agents[1].role: Another agent has this role.',
      { ...PACK, agents: [AGENT, { ...AGENT, role: 'reviewer' }] },
    ],
    [
      'agents[0].tools[0]: Lintel has no tool “send_email”.',
      { ...PACK, agents: [{ ...AGENT, tools: ['send_email'] }] },
    ],
    [
      'agents[0].tools[0]: Must be a tool name.',
      { ...PACK, agents: [{ ...AGENT, tools: [{ toString: 1 }] }] },
    ],
    ['agents[0].systemPrompt: Must be text.', { ...PACK, agents: [{ ...AGENT, systemPrompt: 7 }] }],
  ])('is refused with: %s', async (reason, json) => {
    expect(await readText(JSON.stringify(json))).toEqual({ isOk: false, reason });
  });

  it('is refused when it is not JSON', async () => {
    expect(await readText('<model/>')).toEqual({ isOk: false, reason: 'It is not valid JSON.' });
  });

  it('is refused unread when it is too large', async () => {
    const file = {
      name: 'big.json',
      byteCount: 300_000,
      readBytes: () => Promise.reject(new Error('read')),
    };
    expect(await readSkillPackFile(file)).toEqual({
      isOk: false,
      reason: 'It is larger than 256 KB.',
    });
  });
});
