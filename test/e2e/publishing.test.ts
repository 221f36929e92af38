import { expect } from 'expect';
import { readFile } from 'node:fs/promises';

import type { AppDriver } from '../../dev/browser/appDriver';
import { createCanvasDriver } from '../../dev/browser/canvasDriver';
import { openModel, tapInSheet, tapToolbarAction } from '../../dev/browser/editorDriver';
import { downloadFile } from '../../dev/browser/exchangeDriver';
import { waitForPanel } from '../../dev/browser/panelDriver';
import { createReviewModel } from '../../dev/reviewModel';
import { testApp } from './support/appTest';

const PNG_WIDTH_OFFSET = 16;

async function downloadReport(app: AppDriver, format: string): Promise<Buffer> {
  await tapToolbarAction(app, 'Share');
  await app.tapLabel(/^Report/);
  await tapInSheet(app, format);
  const [download] = await Promise.all([
    app.page.waitForEvent('download'),
    tapInSheet(app, /^Export \d+ views$/),
  ]);
  await app.getByLabel(format).waitFor({ state: 'detached' });
  return readFile(await download.path());
}

testApp('a report is exported as a PDF', { tier: 'pro', size: 'phone' }, async (app) => {
  await openModel(app, createReviewModel());

  const pdf = await downloadReport(app, 'PDF');

  expect(pdf.toString('latin1', 0, 5)).toBe('%PDF-');
});

testApp('an HTML report shows its diagrams and requests nothing', { tier: 'pro' }, async (app) => {
  await openModel(app, createReviewModel());
  const html = await downloadReport(app, 'Web page');
  const page = await app.page.context().browser().newPage();
  const requestedUrls: string[] = [];
  page.on('request', (request) => requestedUrls.push(request.url()));

  await page.setContent(html.toString());

  expect(await page.locator('.diagram text', { hasText: 'Ledger' }).first().isVisible()).toBe(true);
  expect(requestedUrls).toEqual([]);
  await page.close();
});

testApp('Share screen leaves out what the panels cover', { tier: 'pro' }, async (app) => {
  await openModel(app, createReviewModel());
  await createCanvasDriver(app).tapNode('Ledger');
  await waitForPanel(app, 'Ledger');
  const visibleArea = await app.page.getByTestId('diagram-visible-area').boundingBox();

  await tapToolbarAction(app, 'Share');
  await app.tapLabel('Picture');
  const { bytes } = await downloadFile(app, /^Share screen/);

  expect(bytes.readUInt32BE(PNG_WIDTH_OFFSET)).toBe(visibleArea.width);
  await waitForPanel(app, 'Ledger');
});
