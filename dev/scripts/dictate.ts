import { exportModel } from '../../src/exchange/exportModel';
import { applyCommands } from '../../src/model/commands/applyCommands';
import { createEmptyModel } from '../../src/model/defaults';
import { buildCommands } from '../../src/voice/buildCommands';
import { describePlanStep } from '../../src/voice/describeStep';
import { planTranscript } from '../../src/voice/planTranscript';

const USAGE = 'Usage: npm run -s dictate -- "TEXT"';

async function printDictation(transcript: string): Promise<void> {
  const model = createEmptyModel();
  const plan = planTranscript(model, transcript, { tier: 'pro' });
  for (const step of plan.steps.filter(({ kind }) => kind === 'problem')) {
    const { title, detail } = describePlanStep(step);
    console.error(`${title}: ${detail}`);
  }
  const commands = await buildCommands(model, plan, { tier: 'pro' });
  process.stdout.write(exportModel(applyCommands(model, commands, 'pro').model));
}

const phraseArguments = process.argv.slice(2);
if (phraseArguments.length > 0) {
  void printDictation(phraseArguments.join(' '));
} else {
  console.error(USAGE);
  process.exitCode = 1;
}
