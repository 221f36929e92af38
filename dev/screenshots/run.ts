import { readdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { MAX_FONT_SCALE } from '../../src/theme/tokens';
import { WINDOW_SIZES, type AppDriver, type WindowSizeName } from '../browser/appDriver';
import { runWithDevServer } from '../browser/devServer';
import { runInFreshApp } from '../browser/sharedPage';
import { findControlFaults } from './pageInspection';
import type { Scene } from './scene';

const OUTPUT_DIRECTORY = 'artifacts/screenshots';
const SCENE_DIRECTORY = path.join(__dirname, 'scenes');
const SETTLE_DELAY_MS = 600;

const { values, positionals: namePrefixes } = parseArgs({
  allowPositionals: true,
  options: {
    size: { type: 'string', multiple: true, default: Object.keys(WINDOW_SIZES) },
    theme: { type: 'string', multiple: true, default: ['light', 'dark'] },
    scale: { type: 'string', default: '1' },
    'large-text': { type: 'boolean' },
  },
});

async function captureScene(scene: Scene, app: AppDriver): Promise<void> {
  const { size } = app;
  try {
    await scene.run(app, async (stateName) => {
      for (const colorScheme of values.theme as ('light' | 'dark')[]) {
        await app.page.emulateMedia({ colorScheme });
        await app.page.waitForTimeout(SETTLE_DELAY_MS);
        const outputPath = path.join(
          OUTPUT_DIRECTORY,
          `${scene.name}-${stateName}-${size}-${colorScheme}${values['large-text'] ? '-large' : ''}.png`,
        );
        await app.page.screenshot({ path: outputPath });
        console.log(outputPath);
      }
      for (const fault of await findControlFaults(app.page))
        console.error(`${scene.name}-${stateName}-${size}: ${fault}`);
    });
  } catch (error) {
    await app.page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, `${scene.name}-failure-${size}.png`),
    });
    throw error;
  } finally {
    for (const message of app.consoleErrors)
      console.error(`console error in ${scene.name}: ${message}`);
  }
}

/** A scene's name starts with the name of its file, so unselected files are not loaded. */
async function loadScenes(): Promise<Scene[]> {
  const matchesPrefix = (test: (prefix: string) => boolean) =>
    namePrefixes.length === 0 || namePrefixes.some(test);
  const fileNames = readdirSync(SCENE_DIRECTORY).filter((fileName) =>
    matchesPrefix((prefix) => prefix.startsWith(path.parse(fileName).name)),
  );
  const modules = await Promise.all(
    fileNames.map(
      (fileName) => import(path.join(SCENE_DIRECTORY, fileName)) as Promise<{ default: Scene[] }>,
    ),
  );
  return modules
    .flatMap((module) => module.default)
    .filter(({ name }) => matchesPrefix((prefix) => name.startsWith(prefix)));
}

void runWithDevServer(async () => {
  for (const scene of await loadScenes()) {
    for (const size of values.size as WindowSizeName[]) {
      const fontScale = values['large-text'] ? MAX_FONT_SCALE : 1;
      const options = { ...scene.options, size, fontScale, pixelRatio: Number(values.scale) };
      try {
        await runInFreshApp(options, (app) => captureScene(scene, app));
      } catch (error) {
        process.exitCode = 1;
        console.error(`scene ${scene.name} failed at size ${size}:`, error);
      }
    }
  }
});
