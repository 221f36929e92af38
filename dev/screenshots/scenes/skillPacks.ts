import { importSkillPack, openSkillPacks } from '../../browser/skillPackDriver';
import type { Scene } from '../scene';

const HEADER = { format: 'lintel-skill-pack', version: 1 };
const AGENT = {
  role: 'Security architect',
  systemPrompt: 'Find the data that crosses a trust boundary, and add a requirement for each case.',
  tools: ['describe_model', 'find_elements', 'create_element', 'create_relationship'],
};
const PACK = {
  ...HEADER,
  name: 'Security review',
  description: 'Checks data flows against our policy.',
};

export default [
  {
    name: 'skillPacks',
    async run(app, captureState) {
      await openSkillPacks(app);
      await captureState('free');
      await app.setDevSettings({ tier: 'pro' });
      await app.tapLabel('Open Enterprise architect');
      await captureState('bundled');
      await app.tapLabel('Back');
      await app.tapLabel('New skill pack');
      await app.tapLabel('Save');
      await captureState('editor-errors');
      await app.tapLabel('Back');
      const invalidPack = { ...PACK, agents: [{ ...AGENT, tools: ['send_email'] }] };
      await importSkillPack(app, 'review.json', JSON.stringify(invalidPack));
      await app.waitForText(/isn't a valid skill pack/);
      await captureState('invalid-file');
      await importSkillPack(app, 'review.json', JSON.stringify({ ...PACK, agents: [AGENT] }));
      await app.waitForText('Read this pack before you save it');
      await captureState('imported');
      await app.getByLabel('Add agent').scrollIntoViewIfNeeded();
      await captureState('editor-tools');
      await app.tapLabel('Save');
      await app.getByLabel('Edit').waitFor();
      await captureState('own');
      await app.tapLabel('Back');
      await captureState('list');
    },
  },
] satisfies Scene[];
