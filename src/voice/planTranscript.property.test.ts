import fc from 'fast-check';

import { buildModel } from '../../test/support/modelBuilder';
import { applyCommands } from '../model/commands/applyCommands';
import { buildCommands } from './buildCommands';
import { describePlanStep } from './describeStep';
import { MAX_TRANSCRIPT_LENGTH, planTranscript } from './planTranscript';

const MODEL = buildModel({
  elements: {
    CRM: 'ApplicationComponent',
    Sales: 'BusinessActor',
    'Order to cash': 'BusinessProcess',
  },
  relationships: [['CRM', 'serving', 'Sales']],
});

const WORDS =
  `add|create|i need|make|connect|link|rename|delete|disconnect|arrange|change|call it|send
|a|an|the|three|and|and|,|.|to|to|from|with|as|between|called|then|please|um|not|is|are|which|that|it
|them|app|apps|node|roles|business process|service|product|data object|junction|flow|serves|uses|reads
|sends|runs on|part of|used by|flows from|CRM|crm|Sales|Order to cash|Billing|x|1|no wait|because|"|&|we have|stores|in|each triggering the next|set the owner of|add a view|add a note|describe|from this view|i mean|constructor|__proto__`
    .split('|')
    .map((word) => word.trim());

const transcriptArbitrary = fc.oneof(
  fc
    .array(fc.constantFrom(...WORDS), { maxLength: 40, size: 'max' })
    .map((words) => words.join(' ')),
  fc.string({ unit: 'binary', maxLength: 60 }),
);

const OPTIONS = { seed: 5, numRuns: 500 };

it('describes every step of any transcript', () => {
  fc.assert(
    fc.property(transcriptArbitrary, (transcript) => {
      const { steps } = planTranscript(MODEL, transcript, { tier: 'free' });

      expect(steps.map(describePlanStep).filter(({ title, detail }) => !title || !detail)).toEqual(
        [],
      );
    }),
    OPTIONS,
  );
});

it('previews only commands that the model then accepts', async () => {
  const options = { tier: 'free' } as const;
  await fc.assert(
    fc.asyncProperty(transcriptArbitrary, async (transcript) => {
      const plan = planTranscript(MODEL, transcript, options);
      const commands = await buildCommands(MODEL, plan, options);

      expect(applyCommands(MODEL, commands, 'free').rejections.filter(Boolean)).toEqual([]);
    }),
    OPTIONS,
  );
});

it.each([
  'a ',
  '"',
  'and ',
  'is ',
  'x as ',
  'CRM and ',
  'crm to ',
  'CRM serves ',
  'app x, ',
  'not ',
])('finishes a maximum-length repetition of "%s"', (unit) => {
  for (const command of ['', 'add ', 'connect ']) {
    const transcript = `${command}x ${unit.repeat(MAX_TRANSCRIPT_LENGTH)}`;

    const { steps } = planTranscript(MODEL, transcript.slice(0, MAX_TRANSCRIPT_LENGTH), {
      tier: 'free',
    });

    expect(steps).not.toEqual([]);
  }
});
