import { FAKE_LLM_LABELS, type FakeLlmBehavior } from '../fakeLlm/fakeLlm';
import type { AppDriver } from './appDriver';

/** Chooses the fake model in the dev menu. No sheet may be open. */
export async function chooseFakeLlm(app: AppDriver, behavior: FakeLlmBehavior): Promise<void> {
  await app.setDevSettings({ isMenuHidden: false });
  await app.tapLabel('Dev menu');
  await app.tapLabel(/^AI model: /);
  await app.tapLabel(FAKE_LLM_LABELS[behavior]);
  await app.tapLabel('Done');
  await app.setDevSettings({ isMenuHidden: true });
  await app.getByText('Dev menu').waitFor({ state: 'detached' });
}

export async function sendChatMessage(app: AppDriver, text: string): Promise<void> {
  await app.getByLabel('Message').fill(text);
  await app.tapLabel('Send');
  await app.waitForText(text);
}

export async function waitForRunEnd(app: AppDriver): Promise<void> {
  await app.getByLabel('Stop').waitFor({ state: 'detached' });
}

export async function chooseSkillPack(app: AppDriver, name: string): Promise<void> {
  await app.tapLabel(/^Skill pack: /);
  await app.tapLabel(name);
}
