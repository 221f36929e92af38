import { act, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { ElementType } from '../../../src/notation/elementTypes';
import { createCanvasDriver } from '../../support/canvasDriver';
import { buildModel, buildModelOfSize } from '../../support/modelBuilder';
import { pressLabel, renderApp } from '../../support/renderApp';

async function dragFromPalette(type: ElementType): Promise<void> {
  await screen.findByLabelText('Search types');
  const dropEvent = { absoluteX: 600, absoluteY: 400 };
  await act(async () =>
    fireGestureHandler(getByGestureTestId(`palette-${type}`), [
      { absoluteX: 50, absoluteY: 280 },
      dropEvent,
      dropEvent,
    ]),
  );
}

it('check 1: a third free canvas opens the Upgrade sheet and is not created', async () => {
  const { stores } = await renderApp({ tier: 'free' });
  for (let count = 0; count < 2; count += 1) {
    await pressLabel('New canvas');
    await pressLabel('Back');
  }

  await pressLabel('New canvas');

  expect(await screen.findByText('Lintel Pro')).toBeOnTheScreen();
  expect(stores.library.getState().summaries.size).toBe(2);
});

it('check 2: refuses a 26th element on the free tier with a toast', async () => {
  const app = await renderApp({ tier: 'free' });
  const editor = await app.openModel(buildModelOfSize(25));
  await createCanvasDriver(editor).tapNode('Element 1');

  await dragFromPalette('ApplicationComponent');

  expect(await screen.findByText('A free canvas holds up to 25 elements.')).toBeOnTheScreen();
  expect(screen.getByText('Not saved · 25 of 25 elements')).toBeOnTheScreen();
  expect(editor.getState().model.elements.size).toBe(25);
});

it('check 11: Upgrade shows "Pro coming soon", with Purchase disabled and Restore enabled', async () => {
  await renderApp({ tier: 'free' });

  await pressLabel('Free tier');

  expect(await screen.findByText('Pro coming soon')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Purchase' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Restore' })).toBeEnabled();
});

it('disables Save on the free tier', async () => {
  const app = await renderApp({ tier: 'free' });

  await app.openModel(buildModel());

  expect(await screen.findByLabelText('Save')).toBeDisabled();
});

it('opens the Upgrade sheet from AI on the free tier', async () => {
  const app = await renderApp({ tier: 'free' });
  await app.openModel(buildModel());

  await pressLabel('AI');

  expect(await screen.findByText('Pro coming soon')).toBeOnTheScreen();
});

it('refuses a whole duplicate that would pass the element limit', async () => {
  const app = await renderApp({ tier: 'free' });
  const editor = await app.openModel(buildModelOfSize(13));
  await createCanvasDriver(editor).tapNode('Element 1');
  await pressLabel('More actions');
  await pressLabel('Select all');

  await pressLabel('Duplicate');

  expect(await screen.findByText('Element limit reached')).toBeOnTheScreen();
  expect(editor.getState().model.elements.size).toBe(13);
});

it('offers no palette and no editing once Pro has lapsed', async () => {
  const app = await renderApp({ tier: 'pro' });
  const editor = await app.openModel(buildModel({ elements: { A: 'Node' } }));
  await createCanvasDriver(editor).tapNode('A');

  await app.setDevSettings({ tier: 'free' });

  expect(await screen.findByText('Read-only · 1 element')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Search types')).toBeNull();
  expect(screen.queryByLabelText('Delete')).toBeNull();
});
