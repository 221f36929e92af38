import { expect } from 'expect';

import { openModel, tapToolbarAction } from '../../dev/browser/editorDriver';
import { createSpeechDriver } from '../../dev/browser/speechDriver';
import { createEmptyModel } from '../../src/model/defaults';
import { testApp, waitUntil } from './support/appTest';

testApp('builds a dictation on a phone as one undo step', { size: 'phone' }, async (app) => {
  async function countRecords() {
    const { nodes, connections } = await app.readModel();
    return { nodeCount: nodes.size, connectionCount: connections.size };
  }
  await openModel(app, createEmptyModel());
  await createSpeechDriver(app).setScript({
    utterance: 'um add app crm and a data object called customer crm reads customer',
  });

  await tapToolbarAction(app, 'Voice');
  await app.tapLabel('Start listening');
  await app.waitForText('CRM reads Customer');
  await app.tapLabel('Build');
  await waitUntil(async () =>
    expect(await countRecords()).toEqual({ nodeCount: 2, connectionCount: 1 }),
  );

  await app.tapLabel('Undo');
  await waitUntil(async () =>
    expect(await countRecords()).toEqual({ nodeCount: 0, connectionCount: 0 }),
  );
});

testApp('corrects a misheard transcript by tapping it', {}, async (app) => {
  const speech = createSpeechDriver(app);
  await openModel(app, createEmptyModel());
  await speech.setScript({ utterance: 'add node outlast' });
  await tapToolbarAction(app, 'Voice');
  await app.tapLabel('Start listening');
  await app.waitForText('Outlast');

  await app.tapLabel('Edit transcript');
  await app.getByLabel('Transcript').fill('add node Atlas');

  await app.waitForText('Atlas');
  expect(await speech.isListening()).toBe(false);
});
