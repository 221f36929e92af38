import { applyOrThrow, buildModel, buildModelOfSize } from '../../test/support/modelBuilder';
import { summarizePlan, summarizeStep } from '../../test/support/planSummary';
import { describePlanStep } from './describeStep';
import { EXAMPLE_PHRASES } from './examplePhrases';
import {
  getOmittedPhrases,
  getRemainingText,
  hasEffect,
  type PlanStep,
  type StepEdit,
} from './plan';
import { planTranscript } from './planTranscript';

const MODEL = buildModel({
  elements: { CRM: 'ApplicationComponent', Sales: 'BusinessActor', Lead: 'DataObject' },
  relationships: [
    ['CRM', 'serving', 'Sales'],
    ['CRM', 'access', 'Lead'],
  ],
});

function describeLastStep(transcript: string) {
  const step = planTranscript(MODEL, transcript, { tier: 'free' }).steps.at(-1);
  return step && describePlanStep(step);
}

it('refuses a locked type on the free tier and builds the rest', () => {
  expect(summarizePlan('add product Loan and node Atlas', MODEL, 'free')).toBe(
    '!elementTypeLocked; Node:Atlas',
  );
});

it('builds up to the free limit and reports the elements beyond it', () => {
  expect(summarizePlan('add nodes Atlas and Zeus', buildModelOfSize(24), 'free')).toBe(
    'Node:Atlas; !elementLimitReached',
  );
});

it('does not take "it" for an earlier element when the last one was refused', () => {
  expect(summarizePlan('add node Atlas add product Loan delete it', MODEL, 'free')).toBe(
    'Node:Atlas; !elementTypeLocked; !unclearTarget',
  );
});

it('refuses a name over 120 characters', () => {
  expect(summarizePlan(`add node ${'x'.repeat(121)}`)).toBe('!textTooLong');
});

it('refuses a transcript over 4,000 characters', () => {
  expect(summarizePlan('add node A. '.repeat(400))).toBe('!transcriptTooLong');
});

it('refuses a sentence that joins more than 100 pairs', () => {
  const list = Array.from({ length: 11 }, (_, index) => `Element ${index + 1}`).join(', ');

  expect(summarizePlan(`${list} serve ${list}`, buildModelOfSize(11))).toBe(
    '!tooManyRelationships',
  );
});

it('does not add a relationship twice', () => {
  expect(summarizePlan('Sales uses CRM', MODEL)).toBe('=CRM >serving> Sales');
});

it.each(EXAMPLE_PHRASES)('builds the example "%s" on the free tier', (phrase) => {
  expect(summarizePlan(phrase, buildModel(), 'free')).toMatch(/^[^!]+$/);
});

it.each([
  ['delete CRM', 'Delete CRM', 'Also deletes 2 relationships'],
  ['rename CRM to Hub', 'Rename CRM to Hub', 'Application component'],
  ['CRM writes Lead', 'CRM writes Lead', 'Access'],
  ['add nodes jira confluence and google drive', 'Google drive', 'Node'],
  ['add nodes alpha beta', 'Beta', 'Node · add commas if this is wrong'],
  [
    'add product Loan',
    '“add product Loan”',
    'Product is a Pro element. The free tier has the core palette.',
  ],
  [
    'Lead accesses CRM',
    '“Lead accesses CRM”',
    "Access isn't valid between these two. It is valid in the other direction.",
  ],
  [
    'delete Presales',
    '“delete Presales”',
    'There is no element called “Presales”. Did you mean “Sales”?',
  ],
  [
    'everything uses CRM',
    '“everything uses CRM”',
    "It isn't clear which elements this means. Name them.",
  ],
  ['remove CRM from this view', 'Remove CRM from this view', 'It stays in the model'],
  ['set the owner of CRM to marketing', 'Owner of CRM: Marketing', 'Property'],
  [
    'add role Sales. Delete Sales.',
    '“Delete Sales”',
    'More than one element matches “Sales”. Say which type: business actor or business role.',
  ],
])('previews "%s" in plain words', (transcript, title, detail) => {
  expect(describeLastStep(transcript)).toEqual({ title, detail });
});

it('advises selecting one of two elements with the same name and type', () => {
  const model = applyOrThrow(MODEL, [
    { type: 'createElement', id: 'copy', elementType: 'DataObject', fields: { name: 'Lead' } },
  ]);

  const [step] = planTranscript(model, 'delete Lead', { tier: 'free' }).steps;

  expect(describePlanStep(step).detail).toContain('Select the one that you mean');
});

it('guesses a type that the free tier has', () => {
  expect(summarizePlan('we have a forklift', buildModel(), 'free')).toBe('Device?:Forklift');
});

it('quotes only the part of a clause that is left out', () => {
  const plan = planTranscript(MODEL, 'Lead serves Sales. CRM triggers Sales and Lead.', {
    tier: 'pro',
  });

  expect(getOmittedPhrases(plan)).toEqual(['Lead serves Sales', 'CRM triggers Lead']);
});

describe('a deletion by pronoun', () => {
  function findDeletedNames(transcript: string, selectedElementIds: string[] = []) {
    const { steps } = planTranscript(MODEL, transcript, { tier: 'pro', selectedElementIds });
    return steps.flatMap((step) => (step.kind === 'deleteElement' ? step.element.name : []));
  }

  it.each([
    ['delete that', []],
    ['delete all of them', []],
    ['delete it', ['CRM', 'Sales']],
    ['CRM serves Sales, delete it', []],
    ['add nodes A, B and C. Add apps D and E. Delete all of them', []],
    ['maybe delete those', ['CRM', 'Sales']],
    ['should I delete it', ['CRM']],
  ])('deletes nothing for "%s" with the selection %j', (transcript, selectedIds) => {
    expect(findDeletedNames(transcript, selectedIds)).toEqual([]);
  });

  it('deletes the whole selection for "all of them"', () => {
    expect(findDeletedNames('delete all of them', ['CRM', 'Sales', 'Lead'])).toEqual([
      'CRM',
      'Sales',
      'Lead',
    ]);
  });
});

describe('an edit of the preview', () => {
  const transcript = 'the shop talks to a gateway and the gateway uses CRM';

  /** Edits the row at `index`, then plans `laterTranscript` with that edit. */
  function summarizeEdit(
    index: number,
    edit: (step: PlanStep) => StepEdit,
    laterTranscript = transcript,
  ) {
    const step = planTranscript(MODEL, transcript, { tier: 'pro' }).steps[index];
    const edits = new Map([[String(step.key), edit(step)]]);
    const { steps } = planTranscript(MODEL, laterTranscript, { tier: 'pro', edits });
    return steps.filter(hasEffect).map(summarizeStep);
  }

  it('keeps the relationships of a renamed element', () => {
    expect(summarizeEdit(1, () => ({ name: 'Adyen' })).slice(2)).toEqual([
      'Shop >flow> Adyen',
      'CRM >serving> Adyen',
    ]);
  });

  it('no longer marks a chosen type as a guess', () => {
    expect(summarizeEdit(1, () => ({ elementType: 'Node' }))[1]).toBe('Node:Gateway');
  });

  it('drops the relationships of a dropped element', () => {
    expect(summarizeEdit(1, (droppedStep) => ({ droppedStep }))).toEqual([
      'ApplicationComponent?:Shop',
    ]);
  });

  it('changes the type of a relationship', () => {
    expect(summarizeEdit(2, () => ({ relationshipType: 'triggering' }))[2]).toBe(
      'Shop >triggering> Gateway',
    );
  });

  it('holds while the transcript grows', () => {
    expect(summarizeEdit(0, () => ({ name: 'Store' }), `add node Atlas. ${transcript}`)[1]).toBe(
      'ApplicationComponent?:Store',
    );
  });
});

describe('name identity', () => {
  const model = buildModel({
    elements: {
      'Release 1.1': 'Plateau',
      'Level -1': 'Location',
      'Web shop': 'ApplicationComponent',
    },
  });

  it('creates two elements whose numbers differ by a point', () => {
    expect(summarizePlan('add plateau Release 1.1, add plateau Release 11')).toBe(
      'Plateau:Release 1.1; Plateau:Release 11',
    );
  });

  it.each(['delete Release 11', 'delete Release 1 1', 'delete Release 1-1', 'delete Level 1'])(
    'finds no element for "%s"',
    (transcript) => {
      expect(summarizePlan(transcript, model)).toBe('!unknownName');
    },
  );

  it('flags a loose match', () => {
    expect(summarizePlan('delete Web-shop', model)).toBe('~Web shop; -Web shop');
  });

  it('prefers the exact name to a loose match', () => {
    expect(summarizePlan('add app Web-shop. Delete Web shop', model)).toBe(
      'ApplicationComponent:Web-shop; -Web shop',
    );
  });

  it('names the similar element beside a new one', () => {
    const [step] = planTranscript(model, 'add app Web-shop', { tier: 'pro' }).steps;

    expect(describePlanStep(step).detail).toBe(
      'Application component · new, not the same as “Web shop”',
    );
  });
});

describe('deleting a relationship', () => {
  const createRelationship = (id, relationshipType, sourceId, targetId, fields = {}) => ({
    type: 'createRelationship',
    id,
    relationshipType,
    sourceId,
    targetId,
    fields,
  });
  const model = applyOrThrow(
    buildModel({
      elements: { CRM: 'ApplicationComponent', ERP: 'ApplicationComponent', Lead: 'DataObject' },
    }),
    [
      createRelationship('orders', 'flow', 'CRM', 'ERP', { name: 'orders' }),
      createRelationship('quotes', 'flow', 'CRM', 'ERP', { name: 'quotes' }),
      createRelationship('stock', 'flow', 'ERP', 'CRM', { name: 'stock' }),
      createRelationship('read', 'access', 'CRM', 'Lead', { accessType: 'read' }),
      createRelationship('write', 'access', 'CRM', 'Lead', { accessType: 'write' }),
      createRelationship('association', 'association', 'ERP', 'Lead'),
    ],
  );

  it.each([
    ['delete the flow from ERP to CRM', ['stock']],
    ['delete the flow called quotes from CRM to ERP', ['quotes']],
    ['delete the write access from CRM to Lead', ['write']],
    ['delete the access from CRM to Lead', ['read', 'write']],
    ['delete the access from Lead to CRM', []],
    ['delete the association from Lead to ERP', ['association']],
    ['delete the flow between ERP and CRM', ['orders', 'quotes', 'stock']],
    ['disconnect ERP from CRM', ['orders', 'quotes', 'stock']],
  ])('with "%s" deletes only %j', (transcript, expectedIds) => {
    const { steps } = planTranscript(model, transcript, { tier: 'pro' });

    expect(steps.flatMap((step) => step.relationship?.id ?? []).sort()).toEqual(expectedIds);
  });

  it('does not widen the omitted phrase to other relationships', () => {
    const transcript = 'delete the flow from CRM to ERP and Lead';

    expect(getOmittedPhrases(planTranscript(model, transcript, { tier: 'pro' }))).toEqual([
      transcript,
    ]);
  });
});

it('keeps the quotation marks of an omitted phrase, which is parsed again', () => {
  const transcript = 'add product "Save and delete CRM"';

  expect(getOmittedPhrases(planTranscript(MODEL, transcript, { tier: 'free' }))).toEqual([
    transcript,
  ]);
});

it.each([`delete "Who's who"`, "delete who's who", "delete 'Who's who'"])(
  'finds a name with a contraction in %s',
  (transcript) => {
    const model = buildModel({ elements: { "Who's who": 'DataObject' } });

    expect(summarizePlan(transcript, model)).toBe("-Who's who");
  },
);

it('does not take the capitalized word of a name for a filler', () => {
  const model = buildModel({ elements: { 'Course of Action': 'Goal', Action: 'Goal' } });

  expect(summarizePlan('set the owner of Course of Action to Bob', model)).toBe(
    'Course of Action.Owner = Bob',
  );
});

it.each([
  ['add node Atlas. Blah', 'Blah'],
  ['add node Atlas. Blah. Add node Zeus', 'Blah\nAdd node Zeus'],
  ['add node Zeus', 'add node Zeus'],
])('keeps of "%s" what a build has not used', (currentText, expectedText) => {
  const builtText = 'add node Atlas. Blah';
  const plan = planTranscript(MODEL, builtText, { tier: 'free' });

  expect(getRemainingText(plan, builtText, currentText)).toBe(expectedText);
});
