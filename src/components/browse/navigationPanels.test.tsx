import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createReviewModel } from '../../../dev/reviewModel';
import { applyOrThrow } from '../../../test/support/modelBuilder';
import { pressLabel } from '../../../test/support/renderApp';
import { renderReviewModel } from '../../../test/support/renderReviewModel';
import { getSortedViews } from '../../model/queries/queries';

async function renderAndPress(...labels: (string | RegExp)[]) {
  const app = await renderReviewModel();
  for (const label of labels) await pressLabel(label);
  return {
    ...app,
    getViewNames: () => getSortedViews(app.getModel()).map(({ name }) => name),
  };
}

async function enterText(label: string, text: string): Promise<void> {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

describe('the view list', () => {
  it('opens a new view', async () => {
    const { editor, getModel } = await renderAndPress('Views', 'New', 'New view');

    await enterText('View name', 'Roadmap');
    await pressLabel('Create');

    expect(getModel().views.get(editor.getState().activeViewId)?.name).toBe('Roadmap');
  });

  it('renames a view', async () => {
    const { getViewNames } = await renderAndPress('Views', 'Actions for view Hosting', 'Rename');

    await enterText('View name', 'Cloud');
    await pressLabel('Rename');

    expect(getViewNames()).toEqual(['Main view', 'Cloud', 'Target state']);
  });

  it('duplicates a view', async () => {
    const { getViewNames } = await renderAndPress('Views', 'Actions for view Hosting', 'Duplicate');

    expect(getViewNames()).toEqual(['Main view', 'Hosting', 'Target state', 'Hosting copy']);
  });

  it('deletes a view after a confirmation', async () => {
    const { getViewNames } = await renderAndPress('Views', 'Actions for view Hosting', 'Delete');

    await pressLabel('Delete view');

    expect(getViewNames()).toEqual(['Main view', 'Target state']);
  });
});

it('renames a new folder', async () => {
  const { getModel } = await renderAndPress('Views', 'New', 'New folder');
  await enterText('Folder name', 'Drafts');
  await pressLabel('Create');

  await pressLabel('Actions for folder Drafts');
  await pressLabel('Rename');
  await enterText('Folder name', 'Proposals');
  await pressLabel('Rename');

  expect([...getModel().folders.values()].map(({ name }) => name)).toEqual(['Proposals']);
});

describe('a presentation', () => {
  const START_LABELS = ['Read', 'Present', 'All listed views', 'Present 3 views'];

  it('keeps the screen awake until it ends', async () => {
    const { services } = await renderAndPress(...START_LABELS);
    await screen.findByText('1 of 3');
    const lockCount = services.keepAwake.getLockCount();

    await pressLabel('End presentation');

    expect(lockCount).toBe(1);
    expect(services.keepAwake.getLockCount()).toBe(0);
  });

  it('goes to the next view for a screen reader', async () => {
    await renderAndPress(...START_LABELS);
    const diagram = await screen.findByLabelText('Presented view');

    fireEvent(diagram, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

    expect(await screen.findByRole('heading', { name: 'Hosting' })).toBeOnTheScreen();
  });
});

it('puts an element from Browse on the view with its relationships', async () => {
  const { editor, getModel } = await renderAndPress('Views', 'Elements');

  await pressLabel('Add Mainframe to this view');

  await waitFor(() =>
    expect([...getModel().connections.values()]).toContainEqual(
      expect.objectContaining({
        viewId: editor.getState().activeViewId,
        relationshipId: 'Mainframe-serving-Ledger',
      }),
    ),
  );
});

describe('find', () => {
  it('jumps to a result in another view', async () => {
    const { editor } = await renderAndPress('Find');

    await enterText('Name, type or description', 'mainframe');
    await pressLabel('Mainframe, Node, Hosting');

    expect(editor.getState()).toMatchObject({
      activeViewId: 'hosting',
      selectedIds: ['Mainframe-hosting'],
    });
  });

  it('opens again with its query', async () => {
    await renderAndPress('Find');
    await enterText('Name, type or description', 'mainframe');
    await pressLabel('Close panel');

    await pressLabel('Find');

    expect(await screen.findByLabelText('Name, type or description')).toHaveDisplayValue(
      'mainframe',
    );
  });

  it('opens the inspector for a result that no view shows', async () => {
    await renderAndPress('Find');

    await enterText('Name, type or description', 'archive');
    await pressLabel('Archive, Node, Not in any view');

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Archive');
  });
});

describe('a finding', () => {
  it('leads to its record', async () => {
    const { editor } = await renderAndPress('Model checks', /^Show: “Claim accesses/);

    expect(editor.getState().selectedIds).toEqual(['Claim-association-Settlement-connection']);
  });

  it('is no longer counted after its fix', async () => {
    await renderAndPress('Model checks', 'Reverse it');

    expect(await screen.findByText('No errors · 2 suggestions')).toBeOnTheScreen();
  });

  it('keeps its row after its fix, so that a second tap hits no other fix', async () => {
    await renderAndPress('Model checks', 'Delete from model');

    await screen.findByText('Resolved');

    expect(screen.getByLabelText(/^Show: .*Archive/)).toBeDisabled();
  });

  it('announces the links to an empty view before it deletes the view', async () => {
    const content = { kind: 'note', referencedViewId: 'target' };
    const link = { id: 'link', viewId: 'hosting', content, position: { x: 40, y: 200 } };
    await renderReviewModel(applyOrThrow(createReviewModel(), [{ type: 'createNode', ...link }]));
    await pressLabel('Model checks');

    await pressLabel('Delete the view');

    expect(await screen.findByText(/1 link/)).toBeOnTheScreen();
  });

  it('offers Undo after its fix', async () => {
    const { getModel } = await renderAndPress('Model checks', 'Delete from model');
    await screen.findByText('Deleted from the model');

    await pressLabel('Undo');

    expect(getModel().elements.has('Archive')).toBe(true);
  });
});

describe('the table list', () => {
  it('adds a row to a new table', async () => {
    const { getModel } = await renderAndPress('Views', 'New', 'New table');

    await pressLabel(/^Add application component/);
    await enterText(/^Name of the new/, 'Archive');
    await pressLabel('Done');

    expect([...getModel().elements.values()].at(-1).name).toBe('Archive');
  });

  it('saves a change of a new matrix', async () => {
    const { getModel } = await renderAndPress('Views', 'New', 'New matrix');

    await pressLabel('Show indirect');

    expect(getModel().canvas.savedTables).toMatchObject([{ isIndirectShown: false }]);
  });
});
