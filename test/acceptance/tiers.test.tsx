import { screen } from '@testing-library/react-native';

import { pressLabel, renderApp } from '../support/renderApp';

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

it('check 11: Upgrade shows "Pro coming soon", with Purchase disabled and Restore enabled', async () => {
  await renderApp({ tier: 'free' });

  await pressLabel('Free tier');

  expect(await screen.findByText('Pro coming soon')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Purchase' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Restore' })).toBeEnabled();
});
