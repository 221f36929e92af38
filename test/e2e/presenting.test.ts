import { expect } from 'expect';

import { openModel, tapInSheet, waitForEditor, waitForSheet } from '../../dev/browser/editorDriver';
import { openViews } from '../../dev/browser/panelDriver';
import { createPresentationDriver } from '../../dev/browser/presentationDriver';
import { createFolderModel } from '../../dev/folderModel';
import { createSampleModel } from '../../dev/sampleModel';
import { testApp, waitUntil } from './support/appTest';

testApp(
  'a phone swipes through the chosen views in their order',
  { tier: 'pro', size: 'phone' },
  async (app) => {
    const presentation = createPresentationDriver(app);
    await openModel(app, createFolderModel(), { isReading: true });
    await app.tapLabel('Present');
    await tapInSheet(app, 'All in Migration');
    await app.tapLabel('Order');
    await app.tapLabel('Move Roadmap up');
    await app.tapLabel('Present 2 views');
    await presentation.waitForTitle('Roadmap');

    await presentation.swipeToNext();
    await presentation.waitForTitle('Layered view');
    await presentation.swipeToPrevious();
    await presentation.waitForTitle('Roadmap');

    await presentation.showControls();
    await app.tapLabel('End presentation');
    await app.getByLabel('Presented view').waitFor({ state: 'detached' });
  },
);

testApp('the choice of views is there after a restart', { tier: 'pro' }, async (app) => {
  const model = createFolderModel();
  await openModel(app, model, { isReading: true });
  await app.tapLabel('Present');
  await tapInSheet(app, 'All in Current state');
  await app.tapLabel('Close');
  await app.tapLabel('Back');
  await app.page.evaluate('lintel.stores.library.getState().saveAllCanvases()');

  await app.reload();
  await app.tapLabel(`Open ${model.canvas.name}`);
  await waitForEditor(app);
  await app.tapLabel('Present');

  await waitForSheet(app, '3, Business processes');
});

testApp('a long press in Browse presents a folder', { tier: 'pro' }, async (app) => {
  const presentation = createPresentationDriver(app);
  await openModel(app, createFolderModel(), { isReading: true });
  await openViews(app);

  await app.touch.longPressAt(await app.getCenterOf(app.getByLabel('Finance, 2')));
  await app.tapLabel('Present this folder');

  await presentation.waitForTitle('Invoice to cash');
  await app.waitForText('1 of 2');
});

testApp('a resting finger becomes the pointer', {}, async (app) => {
  const presentation = createPresentationDriver(app);
  const pointer = app.page.getByTestId('laser-pointer');
  const [start, end] = [presentation.getPoint(0), presentation.getPoint(-200, 50)];
  await openModel(app, createSampleModel(), { isReading: true });
  await app.tapLabel('Present');
  await presentation.waitForTitle('Layered view');

  await app.touch.dispatchTouches('touchStart', [start]);
  await waitUntil(async () => expect(await app.getCenterOf(pointer)).toEqual(start));
  await app.touch.moveFingers([[start, end]]);

  await waitUntil(async () => expect(await app.getCenterOf(pointer)).toEqual(end));
});
