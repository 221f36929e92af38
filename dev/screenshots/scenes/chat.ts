import type { ChatMessage, RunFailure } from '../../../src/agents/chat';
import { createEmptyModel } from '../../../src/model/defaults';
import type { Automation } from '../../AutomationBridge';
import { generateMessages } from '../../benchmarks/generatedChat';
import type { AppDriver } from '../../browser/appDriver';
import {
  chooseFakeLlm,
  chooseSkillPack,
  sendChatMessage,
  waitForRunEnd,
} from '../../browser/chatDriver';
import { openModel, tapToolbarAction } from '../../browser/editorDriver';
import { runWithProviderServer } from '../../browser/providerDriver';
import type { FakeLlmBehavior } from '../../fakeLlm/fakeLlm';
import { createSampleModel } from '../../sampleModel';
import type { Scene } from '../scene';

declare const lintel: Automation;

/** The failures that the fake model does not produce at once. */
const FAILURES: RunFailure[] = [
  { code: 'offline' },
  { code: 'timeout' },
  { code: 'noCredit' },
  { code: 'truncated' },
  { code: 'refused' },
  { code: 'emptyReply' },
  { code: 'malformedReply' },
  { code: 'interrupted' },
  { code: 'replyTooLarge' },
  { code: 'accessDenied' },
  { code: 'serverError', detail: 'The server answered with status 500.' },
  { code: 'providerChanged' },
];

const FORMATTED_REPLY = [
  '## Hosting',
  '**Web shop** runs on *one* node, `prod-1`.',
  '1. Add a second node\n   - in another region\n2. Retire the ~~old~~ gateway',
  '| Application | Node | Owner |\n|-|-|-|\n| Billing | Cloud cluster | Finance IT |\n| Web shop | Cloud cluster | Digital |',
  '- [x] Back up PostgreSQL\n- [ ] Test the failover',
].join('\n\n');

function setMessages(app: AppDriver, canvasId: string, messages: ChatMessage[]): Promise<void> {
  return app.page.evaluate(
    async (input) => {
      const { loadChat, updateChat } = lintel.stores.chatData.getState();
      await loadChat(input.canvasId);
      updateChat(input.canvasId, (chat) => ({ ...chat, messages: input.messages }));
    },
    { canvasId, messages },
  );
}

async function requestAndWait(app: AppDriver, text: string): Promise<void> {
  await sendChatMessage(app, text);
  await waitForRunEnd(app);
}

/** Closes the open chat, and opens it again on another fake model. */
async function switchLlm(app: AppDriver, behavior: FakeLlmBehavior): Promise<void> {
  await app.tapLabel(app.size === 'phone' ? 'Close panel' : 'AI');
  await chooseFakeLlm(app, behavior);
  await tapToolbarAction(app, 'AI');
}

export default [
  {
    name: 'chat-run',
    options: { tier: 'pro' },
    async run(app, captureState) {
      await openModel(app, createEmptyModel({ name: 'Order to delivery' }));
      await tapToolbarAction(app, 'AI');
      await app.waitForText('Choose an AI provider');
      await captureState('no-provider');
      await switchLlm(app, 'scripted');
      await app.getByLabel('Message').waitFor();
      await captureState('empty');
      await requestAndWait(app, 'Model online ordering.');
      await captureState('single');
      await app.tapLabel('Multi');
      await requestAndWait(app, 'Add billing to the order flow and show where it runs.');
      await captureState('multi');
      await app.tapLabel(/^Show on the view/);
      await captureState('revealed');
      if (app.size === 'phone') await tapToolbarAction(app, 'AI');
      await app.tapLabel('Undo: Created 3 elements');
      await app.getByLabel('Undo anyway').waitFor();
      await captureState('undo-confirmation');
      await app.tapLabel('Cancel');
      await app.tapLabel('Undo: Created 3 relationships');
      await app.waitForText('Undone');
      await captureState('undone');
      await app.tapLabel('Single');
      await sendChatMessage(app, 'Delete Web shop');
      await app.getByLabel('Keep').waitFor();
      await captureState('delete-confirmation');
    },
  },
  {
    name: 'chat-safety',
    options: { tier: 'pro' },
    async run(app, captureState) {
      await chooseFakeLlm(app, 'scripted');
      await openModel(app, createEmptyModel({ name: 'Order to delivery' }));
      await tapToolbarAction(app, 'AI');
      await captureState('empty');
      await requestAndWait(app, 'Model online ordering');
      await captureState('built');
      await app.tapLabel('Multi');
      await requestAndWait(app, 'Add shipping');
      if (app.size === 'phone') await app.tapLabel('Expand chat');
      await app.getByLabel('Connect the courier, refused').scrollIntoViewIfNeeded();
      await captureState('steps');
      await app.tapLabel('Single');
      await requestAndWait(app, 'Add shipping again');
      await app.getByLabel('2 changes refused').scrollIntoViewIfNeeded();
      await app.tapLabel('2 changes refused');
      await captureState('refusals');
      await chooseSkillPack(app, 'View manager');
      await sendChatMessage(app, 'Make it better');
      await app.getByLabel('Rearrange').waitFor();
      await captureState('view-confirmation');
      await app.tapLabel('Cancel');
      await waitForRunEnd(app);
      await switchLlm(app, 'hanging');
      await sendChatMessage(app, 'Arrange this view');
      await app.tapLabel(app.size === 'phone' ? 'Close panel' : 'AI');
      await captureState('closed');
    },
  },
  {
    name: 'chat-packs',
    options: { tier: 'pro' },
    async run(app, captureState) {
      await chooseFakeLlm(app, 'scripted');
      await openModel(app, createSampleModel());
      await tapToolbarAction(app, 'AI');
      await app.tapLabel('Multi');
      await captureState('empty-team');
      await sendChatMessage(app, 'Build a capability map');
      await app
        .getByLabel('Map marketing, in progress')
        .or(app.getByLabel('Map marketing, done'))
        .first()
        .waitFor();
      await captureState('plan');
      await app.waitForText('Turn limit reached');
      await captureState('turn-limit');
      await app.tapLabel('Single');
      await chooseSkillPack(app, 'Method planner');
      await requestAndWait(app, 'What should I model next?');
      await chooseSkillPack(app, 'View illustrator');
      await requestAndWait(app, 'Highlight what needs a decision');
      await captureState('formatted');
      await app.tapLabel(/^Skill pack: /);
      await captureState('menu');
    },
  },
  {
    name: 'chat-failures',
    options: { tier: 'pro' },
    async run(app, captureState) {
      await chooseFakeLlm(app, 'keyRejected');
      await openModel(app, createSampleModel());
      await tapToolbarAction(app, 'AI');
      await requestAndWait(app, 'Add an application component named CRM');
      await captureState('key-rejected');
      await switchLlm(app, 'connectionRefused');
      await requestAndWait(app, 'Add a node named Mainframe');
      await captureState('unreachable');
      await switchLlm(app, 'hanging');
      await sendChatMessage(app, 'Add a goal named Fewer returns');
      await captureState('working');
      await app.tapLabel('Stop');
      await captureState('stopped');
      await switchLlm(app, 'rateLimited');
      await app.tapLabel('Retry');
      await app.waitForText('Rate limited');
      await captureState('rate-limited');
    },
  },
  {
    name: 'chat-errors',
    options: { tier: 'pro' },
    async run(app, captureState) {
      const model = createSampleModel();
      await chooseFakeLlm(app, 'scripted');
      await openModel(app, model);
      await tapToolbarAction(app, 'AI');
      for (const failure of FAILURES) {
        const messages = generateMessages(3).map((message, index): ChatMessage =>
          index < 2 ? message : { ...message, status: 'failed', failure },
        );
        await setMessages(app, model.canvas.id, messages);
        await app.getByLabel('Retry').waitFor();
        await captureState(failure.code);
      }
    },
  },
  {
    name: 'chat-local-server',
    options: { tier: 'pro' },
    run: (app, captureState) =>
      runWithProviderServer(app, async (server) => {
        await app.page.evaluate(
          (baseUrl) =>
            lintel.stores.providers
              .getState()
              .saveProvider({ kind: 'ollama', model: 'qwen3:8b', baseUrl }),
          server.ollamaUrl,
        );
        await openModel(app, createSampleModel());
        await tapToolbarAction(app, 'AI');
        server.enqueueReply({ text: FORMATTED_REPLY });
        const finishLoad = server.delayLlmLoad();
        await sendChatMessage(app, 'What runs where?');
        await app.waitForText('The server is loading the AI model…');
        await captureState('loading');
        finishLoad();
        await waitForRunEnd(app);
        await captureState('formatted');
        server.delayLlmLoad();
        await sendChatMessage(app, 'Add a node named Mainframe');
        await app.waitForText('The server is loading the AI model…');
        await app.page.evaluate(() => lintel.stores.providers.getState().removeProvider('ollama'));
        await app.waitForText('Stopped');
        await captureState('removed');
      }),
  },
  {
    name: 'chat-long',
    options: { tier: 'pro' },
    async run(app, captureState) {
      const model = createSampleModel();
      await chooseFakeLlm(app, 'scripted');
      await openModel(app, model);
      await setMessages(app, model.canvas.id, generateMessages(2001));
      await tapToolbarAction(app, 'AI');
      await captureState('opened');
      await app.getByLabel('Message').fill('A request that is long enough to wrap. '.repeat(3));
      await captureState('typing');
      await app.getByLabel('Show earlier messages').scrollIntoViewIfNeeded();
      await captureState('start');
    },
  },
] satisfies Scene[];
