import { launchApp, type AppDriver, type LaunchOptions } from './appDriver';

/** CanvasKit's heap never shrinks, so a page is replaced after this many installations. */
const MAX_INSTALLATION_COUNT = 25;

let sharedApp: AppDriver | undefined;
let installationCount = 0;

export async function closeSharedPage(): Promise<void> {
  await sharedApp?.close();
  sharedApp = undefined;
  installationCount = 0;
}

/**
 * Runs `task` in a freshly installed app. Loading the page costs more than most tasks, so it is kept
 * for the next call unless `task` fails. Calls must not overlap.
 */
export async function runInFreshApp(
  options: LaunchOptions,
  task: (app: AppDriver) => Promise<void>,
): Promise<void> {
  const { pixelRatio = 1, size = 'landscape' } = options;
  if (installationCount === MAX_INSTALLATION_COUNT || sharedApp?.pixelRatio !== pixelRatio)
    await closeSharedPage();
  try {
    if (sharedApp) await sharedApp.reinstall(options);
    else sharedApp = await launchApp(options);
    installationCount += 1;
    await task({ ...sharedApp, size });
  } catch (error) {
    await closeSharedPage();
    throw error;
  }
}
