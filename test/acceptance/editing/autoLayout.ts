import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setTimeout } from 'node:timers/promises';

import { listRows } from '../../support/layoutDriver';
import { buildModel } from '../../support/modelBuilder';
import { pressLabel, renderApp } from '../../support/renderApp';

describe('auto-layout', () => {
  async function openChain() {
    const app = await renderApp({ tier: 'pro' });
    return app.openModel(
      buildModel({
        elements: {
          Ship: 'BusinessProcess',
          Order: 'BusinessProcess',
          CRM: 'ApplicationComponent',
        },
        relationships: [['Order', 'triggering', 'Ship']],
      }),
    );
  }

  /** Returns a function that starts a layout whose first time slice expires at once. */
  async function prepareLongLayout(): Promise<() => void> {
    await pressLabel('Auto-layout');
    const menuItem = await screen.findByLabelText('Layered');
    return () =>
      act(() => {
        let time = Date.now();
        const clock = jest.spyOn(Date, 'now').mockImplementation(() => (time += 100));
        fireEvent.press(menuItem);
        clock.mockRestore();
      });
  }

  it('applies a layout as one undo step', async () => {
    const editor = await openChain();

    await pressLabel('Auto-layout');
    await pressLabel('Layered');

    await waitFor(() =>
      expect(listRows(editor.getState().model)).toEqual([['Order', 'Ship'], ['CRM']]),
    );
    expect(editor.getState().history.undoSteps).toHaveLength(1);
  });

  it('lays out only the selection on request', async () => {
    const editor = await openChain();
    act(() => editor.getState().setSelection(['Ship-node', 'Order-node']));

    await pressLabel('Auto-layout');
    await pressLabel('Layered: selection only');

    await waitFor(() =>
      expect(listRows(editor.getState().model)).toEqual([['Order', 'Ship', 'CRM']]),
    );
  });

  it('changes nothing after Cancel on the progress card', async () => {
    const editor = await openChain();
    const startLayout = await prepareLongLayout();
    startLayout();

    fireEvent.press(screen.getByLabelText('Cancel'));
    await act(() => setTimeout(0));

    expect(screen.queryByLabelText('Layout progress')).toBeNull();
    expect(editor.getState().history.undoSteps).toEqual([]);
  });

  it('discards the result when the view changed in the meantime', async () => {
    const editor = await openChain();
    const startLayout = await prepareLongLayout();
    startLayout();

    act(() => void editor.getState().execute([{ type: 'deleteRecords', ids: ['CRM-node'] }]));

    expect(await screen.findByText('Layout not applied')).toBeOnTheScreen();
    expect(listRows(editor.getState().model)).toEqual([['Ship', 'Order']]);
  });
});
