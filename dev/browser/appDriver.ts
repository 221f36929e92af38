import type { Locator } from 'playwright-core';

import { getCenter, type Point } from '../../src/geometry/bounds';
import { TABLE_NAMES, type Model } from '../../src/model/records';
import type { Automation } from '../AutomationBridge';
import type { Installer } from '../createBrowserApp';
import type { DevSettings } from '../devControls';
import { launchChromium } from './chromium';
import { createPenInput } from './penInput';
import { createTouchInput } from './touchInput';

declare const lintel: Automation;
declare const lintelInstaller: Installer;

const ACTION_TIMEOUT_MS = 45_000;
const LOAD_TIMEOUT_MS = 180_000;

export const WINDOW_SIZES = {
  landscape: { width: 1194, height: 834 },
  portrait: { width: 834, height: 1194 },
  phone: { width: 390, height: 844 },
};

export type WindowSizeName = keyof typeof WINDOW_SIZES;

export interface LaunchOptions extends Partial<DevSettings> {
  size?: WindowSizeName;
  pixelRatio?: number;
  /** The system text size. It applies to the page, so a reinstallation keeps it. */
  fontScale?: number;
  loadTimeoutMs?: number;
}

export type AppDriver = Awaited<ReturnType<typeof launchApp>>;

function serializeDevSettings({
  size,
  pixelRatio,
  fontScale,
  loadTimeoutMs,
  ...settings
}: LaunchOptions) {
  return JSON.stringify({ isMenuHidden: true, ...settings });
}

/** Opens the dev entry point, freshly installed, in a touch-enabled Chromium. */
export async function launchApp(options: LaunchOptions = {}) {
  const {
    size = 'landscape',
    pixelRatio = 1,
    fontScale = 1,
    loadTimeoutMs = LOAD_TIMEOUT_MS,
  } = options;
  const url = process.env.LINTEL_URL ?? 'http://localhost:8081';
  const context = await launchChromium({
    viewport: WINDOW_SIZES[size],
    deviceScaleFactor: pixelRatio,
    hasTouch: true,
    locale: 'en-GB',
  });
  const page = await context.newPage();
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);

  const consoleErrors: string[] = [];
  const externalRequestUrls: string[] = [];
  page.on('pageerror', (error) => consoleErrors.push(error.stack ?? error.message));
  page.on('console', (message) => message.type() === 'error' && consoleErrors.push(message.text()));
  page.on('request', (request) => {
    if (/^https?:/.test(request.url()) && !request.url().startsWith(url))
      externalRequestUrls.push(request.url());
  });
  // Without Metro's sockets, saving a source file does not reload the page in mid-test.
  await page.routeWebSocket(/\/(hot|message)/, () => undefined);
  // React's development build calls these for every element and render, only to feed DevTools.
  await page.addInitScript(() => {
    Object.assign(console, { createTask: undefined, timeStamp: undefined });
  });
  await page.addInitScript(
    (settings) =>
      localStorage.setItem('lintel.dev', localStorage.getItem('lintel.dev') ?? settings),
    serializeDevSettings(options),
  );

  const touch = createTouchInput(await context.newCDPSession(page));

  async function waitForStart() {
    await page.waitForFunction(
      () => 'lintel' in globalThis && lintel.stores.library.getState().status !== 'loading',
      undefined,
      { timeout: loadTimeoutMs },
    );
  }

  async function loadPage() {
    await page.goto(`${url}?fontScale=${fontScale}`, { timeout: loadTimeoutMs });
    await waitForStart();
  }

  /** Deletes the app's data, resets the browser's emulation, and starts the app in the same page. */
  async function reinstallApp(nextOptions: LaunchOptions) {
    await touch.liftFingers();
    await page.evaluate(() => lintelInstaller.uninstallApp());
    await page.unrouteAll({ behavior: 'ignoreErrors' });
    await context.clearPermissions();
    await context.setOffline(false);
    await page.emulateMedia({ colorScheme: 'light' });
    await page.setViewportSize(WINDOW_SIZES[nextOptions.size ?? 'landscape']);
    // The resize event is dispatched before the next frame.
    await page.evaluate(() => new Promise(requestAnimationFrame));
    consoleErrors.length = 0;
    externalRequestUrls.length = 0;
    await page.evaluate((settings) => {
      localStorage.setItem('lintel.dev', settings);
      return lintelInstaller.installApp();
    }, serializeDevSettings(nextOptions));
    await waitForStart();
  }

  try {
    await loadPage();
  } catch (error) {
    await context.close();
    throw new Error(`the app did not load from ${url}: ${consoleErrors.join('\n')}`, {
      cause: error,
    });
  }

  /** Screens below the top of the stack stay in the document, so the last visible match is taken. */
  const getTopmost = (locator: Locator) => locator.filter({ visible: true }).last();
  const getByLabel = (label: string | RegExp) =>
    getTopmost(page.getByLabel(label, { exact: true }));
  const getByText = (text: string | RegExp) => getTopmost(page.getByText(text, { exact: true }));

  return {
    page,
    size,
    pixelRatio,
    touch,
    pen: createPenInput(await context.newCDPSession(page)),
    consoleErrors,
    externalRequestUrls,
    getByLabel,
    getByText,
    tapLabel: (label: string | RegExp) => getByLabel(label).tap(),
    waitForText: (text: string | RegExp) => getByText(text).waitFor(),
    reload: loadPage,
    reinstall: reinstallApp,
    close: () => context.close(),

    async getCenterOf(locator: Locator): Promise<Point> {
      await locator.scrollIntoViewIfNeeded();
      const bounds = await locator.boundingBox();
      if (!bounds) throw new Error(`locator ${String(locator)} has no bounding box`);
      return getCenter(bounds);
    },

    async setDevSettings(settings: Partial<DevSettings>) {
      await page.evaluate(async (changes) => {
        lintel.controls.setState(changes);
        await lintel.stores.entitlement.getState().refreshEntitlement();
      }, settings);
    },

    /** Adds a canvas to the list without opening it. */
    async addCanvas(model: Model, options = { isReading: false }) {
      const tables = TABLE_NAMES.map(
        (table) => [table, [...model[table]]] as [string, [string, unknown][]],
      );
      const images = [...model.images.values()].map((image) => ({
        ...image,
        bytes: [...image.bytes],
      }));
      await page.evaluate(
        ([json, canvasOptions]) => {
          const [canvas, entries, plainImages] = JSON.parse(json) as [
            unknown,
            typeof tables,
            typeof images,
          ];
          const maps = Object.fromEntries(
            entries.map(([table, records]) => [table, new Map(records)]),
          );
          maps.images = new Map(
            plainImages.map((image) => [
              image.id,
              { ...image, bytes: Uint8Array.from(image.bytes) },
            ]),
          );
          lintel.stores.library.getState().addCanvas({ canvas, ...maps } as Model, canvasOptions);
        },
        [JSON.stringify([model.canvas, tables, images]), options] as const,
      );
    },

    /** The current model of the most recently changed canvas, without its images. */
    async readModel(): Promise<Model> {
      const json = await page.evaluate(async () => {
        const library = lintel.stores.library.getState();
        const [summary] = [...library.summaries.values()].sort(
          (first, second) => second.updatedAt - first.updatedAt,
        );
        const { model } = (await library.openCanvas(summary?.id ?? '')).getState();
        return JSON.stringify({ ...model, images: undefined }, (_, value: unknown) =>
          value instanceof Map ? [...value] : value,
        );
      });
      const model = JSON.parse(json) as Model;
      return {
        ...model,
        images: new Map(),
        ...Object.fromEntries(
          TABLE_NAMES.map((table) => [table, new Map<string, unknown>(model[table])]),
        ),
      };
    },
  };
}
