import fc from 'fast-check';

import { applyOrThrow, buildModel, buildModelOfSize } from '../../../../test/support/modelBuilder';
import { runTask } from '../../../tasks/pausableTask';
import { findElementsByName } from '../../../model/identity';
import { assignRole } from '../columns';
import { readDelimitedText } from '../read/readDelimitedText';
import { planRows } from './planRows';
import { createRowOptions } from './rowOptions';
import { describeOutcome } from './rowWording';

const LANDSCAPE = applyOrThrow(
  buildModel({
    elements: { crm: 'ApplicationComponent', erp: 'ApplicationComponent', Sales: 'BusinessRole' },
    relationships: [['crm', 'flow', 'erp']],
  }),
  [
    {
      type: 'updateElement',
      id: 'crm',
      fields: { name: 'CRM Suite', properties: [{ name: 'Owner', value: 'Sales' }] },
    },
  ],
);

function importRows(lines: string[], { model = LANDSCAPE, tier = 'pro', ...changes } = {}) {
  const options = { ...createRowOptions(runTask(readDelimitedText(lines.join('\n')))), ...changes };
  const plan = runTask(planRows(model, options, tier));
  const result = applyOrThrow(model, plan.commands);
  return {
    ...plan,
    result,
    findElement: (name) => findElementsByName(result, name)[0],
    refusals: plan.outcomes.refused.map((row) => `${row.rowNumber}: ${describeOutcome(row)}`),
  };
}

describe('element rows', () => {
  it('adds an element with its description and properties', () => {
    const { findElement } = importRows(['Name,Type,Documentation,Cost', 'Hub,node,In Delft,12']);

    expect(findElement('Hub')).toMatchObject({
      type: 'Node',
      description: 'In Delft',
      properties: [{ name: 'Cost', value: '12' }],
    });
  });

  it('updates by type and name, and keeps the spelling of the name and the property', () => {
    const { result } = importRows(['name,type,OWNER', 'crm  suite,application component,IT']);

    expect(result.elements.get('crm')).toMatchObject({
      name: 'CRM Suite',
      properties: [{ name: 'Owner', value: 'IT' }],
    });
  });

  it('renames the element that an id identifies', () => {
    expect(importRows(['ID,Name', 'crm,Customers']).result.elements.get('crm').name).toBe(
      'Customers',
    );
  });

  it('keeps two new elements of one name apart when their ids differ', () => {
    const { result } = importRows(['ID,Type,Name', 'a,Node,Hub', 'b,Node,Hub']);

    expect(findElementsByName(result, 'Hub').map(({ id }) => id)).toEqual(['a', 'b']);
  });

  it('takes the type from a header that names one', () => {
    expect(importRows(['Capability,Owner', 'Pricing,Sales']).findElement('Pricing').type).toBe(
      'Capability',
    );
  });

  it('reads a list without a header as names', () => {
    const { outcomes } = importRows(['Hub, north', 'Depot'], { elementType: 'Node' });

    expect(outcomes.added.map(({ title }) => title)).toEqual(['Hub, north', 'Depot']);
  });

  it('reads Source without Target as a property', () => {
    expect(importRows(['Name,Source', 'erp,CMDB']).findElement('erp').properties).toEqual([
      { name: 'Source', value: 'CMDB' },
    ]);
  });

  it.each([
    ['Capability,State', 'Pricing,Target'],
    ['Name,Type,Now,2028,2029', 'Pricing,Capability,Target,Target,Target'],
  ])('takes no row with the value Target for the header %s', (...lines) => {
    expect(importRows(lines).outcomes.added).toMatchObject([{ title: 'Pricing' }]);
  });

  it('follows a corrected column', () => {
    const lines = ['System,Owner', 'erp,IT'];
    const { columns } = createRowOptions(runTask(readDelimitedText(lines.join('\n'))));

    const { findElement } = importRows(lines, { columns: assignRole(columns, 0, 'name') });

    expect(findElement('erp').properties).toEqual([{ name: 'Owner', value: 'IT' }]);
  });

  it('erases nothing for a blank cell', () => {
    expect(importRows(['Name,Owner', 'CRM Suite,']).commands).toEqual([]);
  });

  it('erases a property for a blank cell when that is chosen', () => {
    const { result } = importRows(['Name,Owner', 'CRM Suite,'], { shouldEraseBlanks: true });

    expect(result.elements.get('crm').properties).toEqual([]);
  });
});

describe('relationship rows', () => {
  it('connects elements that later rows add', () => {
    const { result, findElement } = importRows([
      'Type,Name,Source,Target',
      'serves,,Hub,crm suite',
      'Node,Hub,,',
    ]);

    expect([...result.relationships.values()].at(-1)).toMatchObject({
      type: 'serving',
      sourceId: findElement('Hub').id,
      targetId: 'crm',
    });
  });

  it('updates an existing relationship', () => {
    const { result } = importRows(['From,To,Relationship,Protocol', 'crm,erp,Flow,REST']);

    expect([...result.relationships.values()]).toMatchObject([
      { id: 'crm-flow-erp', properties: [{ name: 'Protocol', value: 'REST' }] },
    ]);
  });

  it('adds an end whose type is stated', () => {
    const { findElement } = importRows(['Source,Source type,Type,Target', 'Hub,Node,Serving,erp']);

    expect(findElement('Hub').type).toBe('Node');
  });

  it('adds no end for a refused relationship', () => {
    const { commands } = importRows(['Source,Source type,Type,Target', 'Hub,Node,Access,erp']);

    expect(commands).toEqual([]);
  });
});

describe('refused rows', () => {
  it.each([
    [['Title', '', 'Name,Type', 'Hub,SaaS'], /^4: “SaaS” is not an ArchiMate element type/],
    [['Name,Owner', 'Hub,IT'], /^2: It is new and has no type/],
    [['Name,Owner', ',IT'], /^2: It has no name/],
    [['Name,Owner', 'erp,IT,Finance'], /^2: It has more cells than the header/],
    [['ID,Owner', 'hub,IT'], /^2: Nothing has the ID “hub”/],
    [['ID,Type', 'crm,Node'], /^2: Its ID belongs to another type: Application component/],
    [['ID,Node name', 'crm,Hub'], /^2: Its ID belongs to another type: Application component/],
    [['Source,Source type,Target', 'crm,Node,erp'], /^2: Its ID belongs to another type/],
    [['ID,Type,Name', 'crm-node,Node,Hub'], /^2: The ID “crm-node” belongs to something else/],
    [['Name,Owner', 'erp,IT', 'ERP,Finance'], /^3: Row 2 is about the same thing.* Owner/],
    [['Name,Owner,owner', 'erp,IT,Finance'], /^2: Two columns give different values/],
    [['Name,Type', `${'x'.repeat(121)},Node`], /^2: That name is too long/],
    [['Source,Target', 'crm,Hub'], /^2: No element has the name or ID “Hub”/],
    [['Source,Target', 'crm,'], /^2: A relationship needs both/],
    [['Source,Target,Type', 'crm,erp,Access'], /^2: Access isn't valid/],
    [['ID,Source,Target', 'crm-flow-erp,erp,crm'], /^2: .* has another source or target/],
  ])('names the row and the cause for %j', (lines, expected) => {
    expect(importRows(lines).refusals).toEqual([expect.stringMatching(expected)]);
  });

  it('refuses a name that two elements share', () => {
    const model = applyOrThrow(LANDSCAPE, [
      { type: 'updateElement', id: 'erp', fields: { name: 'CRM suite' } },
    ]);

    expect(importRows(['Name,Owner', 'CRM Suite,IT'], { model }).refusals).toEqual([
      '2: 2 elements are named “CRM Suite”. Use the ID of the one you mean, or rename or merge them.',
    ]);
  });

  it("refuses the rows past the free tier's limit", () => {
    const { outcomes } = importRows(['Name,Type', 'A,Business Actor', 'B,Business Actor'], {
      model: buildModelOfSize(24),
      tier: 'free',
    });

    expect(outcomes.added).toMatchObject([{ title: 'A' }]);
    expect(outcomes.refused).toMatchObject([{ title: 'B' }]);
  });
});

it('changes nothing in a second import of rows that were all accepted', () => {
  const name = fc.constantFrom('CRM Suite', 'erp', 'ERP', 'Hub', 'Depot');
  const owner = fc.constantFrom('', 'IT', 'Sales');
  const id = fc.constantFrom('', '', 'crm', 'new');
  const elementRow = fc
    .tuple(id, fc.constantFrom('', 'Node', 'Application Component'), name, owner)
    .map((cells) => `${cells.join()},,`);
  const relationshipRow = fc
    .tuple(fc.constantFrom('Flow,', 'Flow,Orders', 'Serving,'), owner, name, name)
    .map((cells) => `,${cells.join()}`);

  fc.assert(
    fc.property(fc.array(fc.oneof(elementRow, relationshipRow), { maxLength: 4 }), (rows) => {
      const lines = ['ID,Type,Name,Owner,Source,Target', ...rows];
      const { result, refusals } = importRows(lines);
      fc.pre(refusals.length === 0);

      expect(importRows(lines, { model: result }).commands).toEqual([]);
    }),
    { seed: 16, numRuns: 1000 },
  );
});
