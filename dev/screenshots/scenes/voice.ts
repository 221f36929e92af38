import { createEmptyModel } from '../../../src/model/defaults';
import type { AppDriver } from '../../browser/appDriver';
import { chooseFakeLlm } from '../../browser/chatDriver';
import { openModel, tapToolbarAction } from '../../browser/editorDriver';
import { createSpeechDriver } from '../../browser/speechDriver';
import { createSampleModel } from '../../sampleModel';
import type { SpeechScript } from '../../services/voiceStandIns';
import type { Scene } from '../scene';

const LONG_NAME =
  'Regional customer onboarding and identity verification platform for small and medium businesses';

async function openVoiceBuilder(app: AppDriver, script: Partial<SpeechScript>) {
  await createSpeechDriver(app).setScript({ utterance: '', ...script });
  await tapToolbarAction(app, 'Voice');
  await app.waitForText('Voice builder');
}

async function closeVoiceBuilder(app: AppDriver) {
  await app.tapLabel('Close panel');
  await app.getByText('Voice builder').waitFor({ state: 'detached' });
}

export default [
  {
    name: 'voice-description',
    async run(app, captureState) {
      await openModel(app, createEmptyModel());
      await openVoiceBuilder(app, {});
      await app.tapLabel('Start listening');
      await app.waitForText('Listening on this device');
      await createSpeechDriver(app).emitResult(
        'our customers use a web shop that talks to a payment gateway and stores orders in a postgres database',
        false,
      );
      await app.waitForText('Postgres database');
      await captureState('ghosts');

      await app.tapLabel('Stop listening');
      await app.tapLabel('Drop Payment gateway');
      await app.tapLabel('Change the type of Web shop');
      await captureState('editing');
      await app.tapLabel('All types…');
      await captureState('all-types');
      await app.tapLabel('Cancel');
      await app.tapLabel('Build');
      await app.getByText('Voice builder').waitFor({ state: 'detached' });
      await captureState('built');
    },
  },
  {
    name: 'voice-build',
    async run(app, captureState) {
      const speech = createSpeechDriver(app);
      await openModel(app, createSampleModel());
      await openVoiceBuilder(app, {});
      await captureState('idle');

      await app.tapLabel('Start listening');
      await app.waitForText('Listening on this device');
      await speech.emitEnd();
      await captureState('nothing-heard');

      await app.tapLabel('Start listening');
      await app.waitForText('Listening on this device');
      await speech.emitResult(
        'Add application component CRM and a data object called Contact. CRM reads',
        true,
      );
      await speech.emitResult('contact', false);
      await captureState('listening');

      await app.tapLabel('Stop listening');
      await app.tapLabel('Edit transcript');
      await app
        .getByLabel('Transcript')
        .fill(`Add app ${LONG_NAME}. Delete Billing. Paint it blue. Add product Gift card.`);
      await captureState('typing');
      await app.getByLabel('Transcript').blur();
      await captureState('not-understood');
      await app.tapLabel('Build');
      await app.waitForText('Delete “Billing”?');
      await captureState('delete-confirmation');
      await app.getByLabel('Delete “Billing”?').getByLabel('Cancel').click();

      await app.getByLabel('Transcript').fill('add roles buyer seller and broker');
      await app.getByLabel('Transcript').blur();
      await captureState('guessed-list');

      await app
        .getByLabel('Transcript')
        .fill('Add app CRM. It reads Order and serves Handle order. CRM runs on Cloud cluster.');
      await app.getByLabel('Transcript').blur();
      await captureState('preview');
      await app.tapLabel('Build');
      await app.getByText('Voice builder').waitFor({ state: 'detached' });
      await captureState('built');
    },
  },
  {
    name: 'voice-access',
    async run(app, captureState) {
      await openModel(app, createSampleModel());
      await openVoiceBuilder(app, { permission: 'refused' });
      await captureState('permission-refused');
      await closeVoiceBuilder(app);

      await openVoiceBuilder(app, { recognizer: 'none' });
      await captureState('unavailable');
      await closeVoiceBuilder(app);

      await openVoiceBuilder(app, { recognizer: 'network', permission: 'granted' });
      await captureState('network');
      await app.tapLabel('Start listening');
      await captureState('consent');
    },
  },
  {
    name: 'voice-agent',
    options: { tier: 'pro' },
    async run(app, captureState) {
      await chooseFakeLlm(app, 'scripted');
      await openModel(app, createSampleModel());
      await openVoiceBuilder(app, {});
      await app.getByLabel('Transcript').fill('Model how we handle returns, from shop to refund');
      await app.getByLabel('Transcript').blur();
      await captureState('ready');
    },
  },
] satisfies Scene[];
