import { registerRootComponent } from 'expo';
import { lazy, Suspense, type ComponentType } from 'react';
import { Platform } from 'react-native';

import { emulateLargeText } from './preview/emulateLargeText';
import { preserveDrawingBuffers } from './preview/preserveDrawingBuffers';
import { preventCanvasCulling } from './preview/preventCanvasCulling';
import { preventClippedScrolling } from './preview/preventClippedScrolling';
import { suppressEmulatedClicks } from './preview/suppressEmulatedClicks';
import { suppressFlings } from './preview/suppressFlings';

async function loadDeviceApp(): Promise<ComponentType> {
  const { createDeviceServices } = await import('../src/device/deviceServices');
  const { createDevApp } = await import('./createDevApp');
  return createDevApp(createDeviceServices());
}

/** CanvasKit must be loaded before any module that imports Skia. */
async function loadBrowserApp(): Promise<ComponentType> {
  const { LoadSkiaWeb } = await import('@shopify/react-native-skia/lib/module/web');
  await LoadSkiaWeb({ locateFile: (fileName: string) => `/${fileName}` });
  suppressEmulatedClicks();
  suppressFlings();
  preserveDrawingBuffers();
  preventCanvasCulling();
  preventClippedScrolling();
  const fontScale = Number(new URLSearchParams(location.search).get('fontScale'));
  if (fontScale > 1) emulateLargeText(fontScale);
  const { createBrowserApp } = await import('./createBrowserApp');
  return createBrowserApp();
}

// Native modules fail at import in a browser, so each platform loads only its own services.
const LazyDevApp = lazy(async () => ({
  default: await (Platform.OS === 'web' ? loadBrowserApp() : loadDeviceApp()),
}));

registerRootComponent(() => (
  <Suspense>
    <LazyDevApp />
  </Suspense>
));
