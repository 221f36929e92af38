import { fireEvent, screen } from '@testing-library/react-native';

import { pressLabel, renderApp } from '../../test/support/renderApp';

async function openBundledPack(tier: 'free' | 'pro') {
  const app = await renderApp({ tier });
  await pressLabel('Skill packs');
  await pressLabel('Open View manager');
  return app;
}

describe('the Skill packs screen', () => {
  it('opens Upgrade instead of duplicating on the free tier', async () => {
    await openBundledPack('free');

    await pressLabel('Duplicate');

    expect(await screen.findByText('Pro coming soon')).toBeOnTheScreen();
  });

  it('deletes a duplicate after a confirmation', async () => {
    await openBundledPack('pro');
    await pressLabel('Duplicate');
    await pressLabel('Save');

    await pressLabel('Delete skill pack');
    await pressLabel('Delete');

    expect(await screen.findByText('Write your first pack')).toBeOnTheScreen();
  });

  it('asks before it discards an edit', async () => {
    await openBundledPack('pro');
    await pressLabel('Duplicate');
    fireEvent.changeText(screen.getByLabelText('Name'), 'Our views');

    await pressLabel('Canvases');
    await pressLabel('Keep editing');

    expect(screen.getByDisplayValue('Our views')).toBeOnTheScreen();
  });

  it('keeps the edit when saving fails', async () => {
    const app = await openBundledPack('pro');
    await pressLabel('Duplicate');
    await app.setDevSettings({ isSaveFailing: true });

    await pressLabel('Save');

    expect(await screen.findByText("Couldn't save the pack")).toBeOnTheScreen();
    expect(screen.getByDisplayValue('View manager copy')).toBeOnTheScreen();
  });
});
