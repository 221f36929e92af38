import { expect } from 'expect';

import type { AppDriver } from '../../dev/browser/appDriver';
import {
  chooseFakeLlm,
  chooseSkillPack,
  sendChatMessage,
  waitForRunEnd,
} from '../../dev/browser/chatDriver';
import { openModel, tapToolbarAction, waitForEditor } from '../../dev/browser/editorDriver';
import { openSkillPacks } from '../../dev/browser/skillPackDriver';
import type { Automation } from '../../dev/AutomationBridge';
import { createEmptyModel } from '../../src/model/defaults';
import { testApp, waitUntil } from './support/appTest';

declare const lintel: Automation;

async function openChat(app: AppDriver): Promise<string> {
  const model = createEmptyModel({ name: 'Shop' });
  await chooseFakeLlm(app, 'scripted');
  await openModel(app, model);
  await tapToolbarAction(app, 'AI');
  return model.canvas.id;
}

testApp('a team plans, builds, arranges and narrates a request', { tier: 'pro' }, async (app) => {
  await openChat(app);

  await app.tapLabel('Multi');
  await sendChatMessage(app, 'Model online ordering');
  await app.waitForText(/so an outage there stops all sales/);

  for (const role of ['Planner', 'View manager', 'Architecture narrator'])
    await app.waitForText(role);
  await app.getByLabel('Arrange the view, done').waitFor();
  const { elements, nodes, connections } = await app.readModel();
  expect(elements.size).toBe(8);
  expect(nodes.size).toBe(8);
  expect(connections.size).toBe(7);
});

testApp(
  'a card undoes its batch after a restart, on a phone',
  { tier: 'pro', size: 'phone' },
  async (app) => {
    const canvasId = await openChat(app);
    await sendChatMessage(app, 'Model online ordering');
    await app.waitForText('Created 8 elements');
    await waitForRunEnd(app);
    await app.page.evaluate((id) => lintel.stores.chatData.getState().saveChat(id), canvasId);

    await app.reload();
    await app.tapLabel('Open Shop');
    await waitForEditor(app);
    await tapToolbarAction(app, 'AI');
    await app.tapLabel('Undo: Created 8 elements');

    await app.waitForText('Undone');
    await waitUntil(async () => expect((await app.readModel()).elements.size).toBe(0));
  },
);

testApp('a pack that the user writes answers in the chat', { tier: 'pro' }, async (app) => {
  await openSkillPacks(app);
  await app.tapLabel('New skill pack');
  await app.getByLabel('Name').fill('House style');
  await app.getByLabel('Role').fill('House modeller');
  await app.getByLabel('Instructions').fill('Follow our naming rules.');
  await app.tapLabel('Create elements');
  await app.tapLabel('Save');
  await app.getByLabel('Edit').waitFor();
  await app.tapLabel('Canvases');

  await openChat(app);
  await chooseSkillPack(app, 'House style');
  await sendChatMessage(app, 'Add a node named Mainframe');

  await app.waitForText('Created 1 element');
  await app.waitForText('House modeller');
});
