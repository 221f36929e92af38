import type { ComponentType } from 'react';
import { create } from 'zustand';

import { createDevApp } from './createDevApp';
import { createBrowserServices } from './services/browserServices';
import { createBrowserStorage, type BrowserStorage } from './services/browserStorage';

/** Published as `globalThis.lintelInstaller`, so that browser tests need not load the page again. */
export interface Installer {
  /** Starts the app with new services and stores. */
  installApp(): Promise<void>;
  /** Unmounts the app and deletes its database and settings. */
  uninstallApp(): Promise<void>;
}

/** The dev app on the browser's services. */
export async function createBrowserApp(): Promise<ComponentType> {
  const useInstalledApp = create<{ DevApp?: ComponentType }>(() => ({}));
  let storage: BrowserStorage;

  const installer: Installer = {
    async installApp() {
      storage = createBrowserStorage();
      useInstalledApp.setState({ DevApp: await createDevApp(createBrowserServices(storage)) });
    },

    async uninstallApp() {
      useInstalledApp.setState({ DevApp: undefined });
      Reflect.deleteProperty(globalThis, 'lintel');
      await storage.destroy();
    },
  };
  Object.assign(globalThis, { lintelInstaller: installer });
  await installer.installApp();

  return function BrowserApp() {
    const { DevApp } = useInstalledApp();
    return DevApp ? <DevApp /> : null;
  };
}
