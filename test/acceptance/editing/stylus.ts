import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { traceBox } from '../../../dev/sketchStrokes';
import { createCanvasDriver, drawWithStylus } from '../../support/canvasDriver';
import { buildModel, buildModelOfSize } from '../../support/modelBuilder';
import { pressLabel, renderApp } from '../../support/renderApp';

describe('a box drawn with a stylus', () => {
  async function drawBox(editor): Promise<void> {
    const corner = await createCanvasDriver(editor).toWindowPoint({ x: 40, y: -100 });
    await drawWithStylus(traceBox({ ...corner, width: 100, height: 40 }));
  }

  it('is one undo step together with its corrected type', async () => {
    const app = await renderApp({ tier: 'pro' });
    const editor = await app.openModel(buildModel({ elements: { CRM: 'ApplicationComponent' } }));
    const listTypes = () => [...editor.getState().model.elements.values()].map(({ type }) => type);

    await drawBox(editor);
    const typeRow = within(await screen.findByTestId('type-row'));
    await act(async () => fireEvent.press(typeRow.getByLabelText('Data object')));
    expect(listTypes()).toEqual(['ApplicationComponent', 'DataObject']);
    await pressLabel('Undo');

    expect(listTypes()).toEqual(['ApplicationComponent']);
    expect(screen.queryByTestId('type-row')).toBeNull();
  });

  it('is refused as a 26th element on the free tier', async () => {
    const app = await renderApp({ tier: 'free' });
    const editor = await app.openModel(buildModelOfSize(25));

    await drawBox(editor);

    expect(await screen.findByText('A free canvas holds up to 25 elements.')).toBeOnTheScreen();
    expect(editor.getState().model.elements.size).toBe(25);
  });
});
