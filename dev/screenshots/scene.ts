import type { AppDriver, LaunchOptions } from '../browser/appDriver';

/** One visit to the app. A file in scenes/ default-exports a list of them. */
export interface Scene {
  name: string;
  options?: LaunchOptions;
  /** Drives the app, and calls `captureState` at each state worth a picture. */
  run(app: AppDriver, captureState: (stateName: string) => Promise<void>): Promise<void>;
}
