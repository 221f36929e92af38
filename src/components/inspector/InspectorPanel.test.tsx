import { act, fireEvent, screen } from '@testing-library/react-native';

import { createReviewModel } from '../../../dev/reviewModel';
import { pressLabel } from '../../../test/support/renderApp';
import { renderReviewModel } from '../../../test/support/renderReviewModel';

async function renderSelection(...ids: string[]) {
  const app = await renderReviewModel();
  await app.selectRecords(...ids);
  return app;
}

/** Sends one change event per text, as typing does. */
async function typeTexts(label: string, ...texts: string[]): Promise<void> {
  const input = await screen.findByLabelText(label);
  for (const text of texts) await act(async () => fireEvent.changeText(input, text));
}

describe('a text field', () => {
  it('makes one undo step of an edit, and shows the undone text', async () => {
    await renderSelection('Portal-node');
    await typeTexts('Name', 'W', 'We', 'Web');

    await pressLabel('Undo');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Portal');
  });

  it('starts another undo step after it loses the focus', async () => {
    await renderSelection('Portal-node');
    await typeTexts('Name', 'Web');
    fireEvent(screen.getByLabelText('Name'), 'blur', { nativeEvent: {} });
    await typeTexts('Name', 'Web shop');

    await pressLabel('Undo');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Web');
  });

  it('keeps typed text when the selection changes before it loses the focus', async () => {
    const { getModel, selectRecords } = await renderSelection('Portal-node');
    await typeTexts('Description', 'Takes claims');

    await selectRecords('Ledger-node');

    expect(getModel().elements.get('Portal')?.description).toBe('Takes claims');
  });

  it('keeps a trailing space while the name is typed', async () => {
    await renderSelection('Portal-node');

    await typeTexts('Name', 'Web ');

    expect(screen.getByLabelText('Name').props.value).toBe('Web ');
  });

  it("reverts a blank name to the type's label", async () => {
    await renderSelection('Portal-node');
    await typeTexts('Name', '');

    fireEvent(screen.getByLabelText('Name'), 'blur', { nativeEvent: {} });

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Application component');
  });

  it('does not cut imported text at the limit', async () => {
    const model = createReviewModel();
    const canvas = { ...model.canvas, description: 'x'.repeat(5000) };
    await renderReviewModel({ ...model, canvas });

    await pressLabel(/Canvas menu$/);
    await pressLabel('Canvas details');

    expect(await screen.findByLabelText('Canvas description')).toHaveProp('maxLength', 5000);
  });

  it('shows the other languages of a text', async () => {
    await renderSelection('Settlement-node');

    expect(await screen.findByText('Abrechnungsdienst')).toBeOnTheScreen();
  });

  it('is replaced by text on a read-only canvas', async () => {
    const { editor } = await renderSelection('Settlement-node');

    await act(async () => editor.setState({ isReadOnly: true }));

    expect(screen.queryByLabelText('Description')).toBeNull();
    expect(screen.getByText('Pays each approved claim and books it overnight.')).toBeOnTheScreen();
  });
});

describe('an element', () => {
  it('leads to its node in another view', async () => {
    const { editor } = await renderSelection('Ledger-node');

    await pressLabel('Hosting, 2 elements');

    expect(editor.getState()).toMatchObject({
      activeViewId: 'hosting',
      selectedIds: ['Ledger-hosting'],
    });
  });

  it('gets a relationship without the canvas', async () => {
    const { selectRecords } = await renderSelection('Ledger-node');

    await pressLabel('Add relationship');
    await pressLabel('Claim, Data object');
    await pressLabel(/^Access, /);
    await selectRecords('Ledger-node');

    expect(screen.getByLabelText('Accesses Claim')).toBeOnTheScreen();
  });

  it('gets a property from the suggestions', async () => {
    const { getModel } = await renderSelection('Claim-node');

    for (const label of ['Add property', 'Use Status', 'Use Live', 'Add']) await pressLabel(label);

    expect(getModel().elements.get('Claim')?.properties).toEqual([
      { name: 'Status', value: 'Live' },
    ]);
  });

  it('gets a property that is confirmed after the selection has changed', async () => {
    const { getModel, selectRecords } = await renderSelection('Claim-node');
    await pressLabel('Add property');
    await typeTexts('Property name', 'Owner');
    await selectRecords('Ledger-node');

    await pressLabel('Add');

    expect(getModel().elements.get('Claim')?.properties).toEqual([{ name: 'Owner', value: '' }]);
  });

  it('offers to replace the value of a property name that it has', async () => {
    const { getModel } = await renderSelection('Portal-node');
    await pressLabel('Add property');
    await typeTexts('Property name', 'status');
    await typeTexts('Value', 'Retiring');
    await screen.findByText('This replaces its value, “Live”.');

    await pressLabel('Replace');

    expect(getModel().elements.get('Portal')?.properties).toEqual([
      { name: 'Status', value: 'Retiring' },
    ]);
  });

  it('refuses a property without a name', async () => {
    await renderSelection('Claim-node');

    await pressLabel('Add property');
    await pressLabel('Add');

    expect(screen.getByText('Enter a name for the property.')).toBeOnTheScreen();
  });

  it('keeps its type when the warning about its relationships is cancelled', async () => {
    const { getModel } = await renderSelection('Portal-node');
    await pressLabel('Change type');
    await pressLabel('Data object');
    await screen.findByText('Change “Portal” to data object?');

    await pressLabel('Cancel');

    expect(getModel().elements.get('Portal')?.type).toBe('ApplicationComponent');
  });

  it('stays in the model when it is removed from the view', async () => {
    const { getModel } = await renderSelection('Portal-node');

    await pressLabel('Remove from view');

    expect(getModel().elements.has('Portal')).toBe(true);
    expect(getModel().nodes.has('Portal-node')).toBe(false);
  });
});

describe('a relationship', () => {
  it.each([
    ['Portal-access-Claim', ['Access type: Unspecified', 'Read'], { accessType: 'read' }],
    [
      'Handle claim-influence-Fast payout',
      ['Strength: Unspecified', 'Strongly positive (++)'],
      { influenceModifier: '++' },
    ],
  ])('%s changes its attribute through %j', async (id, labels, expected) => {
    const { getModel } = await renderSelection(`${id}-connection`);

    for (const label of labels) await pressLabel(label);

    expect(getModel().relationships.get(id)).toMatchObject(expected);
  });

  it.each([
    [['orders', 'orders out'], 'orders out'],
    [['order', 'orders'], ''],
  ])(
    'beside a flow named “orders” takes the keystrokes %j as “%s”',
    async (texts, expectedName) => {
      const { editor, getModel } = await renderSelection('Portal-flow-Ledger-connection');
      const ends = { sourceId: 'Portal', targetId: 'Ledger' };
      await act(async () => {
        editor.getState().execute([
          {
            type: 'createRelationship',
            id: 'other',
            relationshipType: 'flow',
            ...ends,
            fields: { name: 'orders' },
          },
        ]);
      });

      await typeTexts('Name', ...texts);

      expect(getModel().relationships.get('Portal-flow-Ledger')?.name).toBe(expectedName);
    },
  );

  it('has a notice when the table forbids it', async () => {
    await renderSelection('Claim-association-Settlement-connection');

    expect(await screen.findByText('Not valid in ArchiMate')).toBeOnTheScreen();
  });
});

it('fills several nodes at once', async () => {
  const { getModel } = await renderSelection('Portal-node', 'note');

  await pressLabel('Blue fill');

  const hexes = ['Portal-node', 'note'].map(
    (id) => getModel().nodes.get(id)?.style?.fillColor?.hex,
  );
  expect(hexes).toEqual(['#7db8ff', '#7db8ff']);
});

describe('the Appearance section', () => {
  it('applies a typed colour, and asks again for one that is none', async () => {
    const { getModel } = await renderSelection('Portal-node');
    await pressLabel('Custom fill');
    await typeTexts('Hex code', 'teal');
    await pressLabel('Apply');
    expect(screen.getByText(/Enter six digits/)).toBeOnTheScreen();

    await typeTexts('Hex code', '12AB9F');
    await pressLabel('Apply');

    expect(getModel().nodes.get('Portal-node').style).toEqual({ fillColor: { hex: '#12ab9f' } });
  });

  it('shows a property in the label', async () => {
    const { getModel } = await renderSelection('Portal-node');

    await pressLabel('Label: Name');
    await pressLabel('Name and Status');

    expect(getModel().nodes.get('Portal-node').style.labelExpression).toBe(
      '${name}\n${property:Status}',
    );
  });

  it('pastes a copied style onto a selection', async () => {
    const { getModel, selectRecords } = await renderSelection('Portal-node');
    await pressLabel('Bold');
    await pressLabel('Copy style');
    await selectRecords('Ledger-node', 'note');

    await pressLabel('Paste style');

    const styles = ['Ledger-node', 'note'].map((id) => getModel().nodes.get(id).style);
    expect(styles).toEqual([{ font: { styles: ['bold'] } }, { font: { styles: ['bold'] } }]);
  });
});

it('leads from a view reference to its view', async () => {
  const { editor } = await renderSelection('reference');

  await pressLabel('Hosting, Open view');

  expect(editor.getState().activeViewId).toBe('hosting');
});
