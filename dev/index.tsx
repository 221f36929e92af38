import { registerRootComponent } from 'expo';
import { lazy, Suspense } from 'react';
import { Platform } from 'react-native';

import type { Services } from '../src/services/services';
import { preserveDrawingBuffers } from './preview/preserveDrawingBuffers';
import { preventCanvasCulling } from './preview/preventCanvasCulling';
import { preventClippedScrolling } from './preview/preventClippedScrolling';
import { suppressEmulatedClicks } from './preview/suppressEmulatedClicks';
import { suppressFlings } from './preview/suppressFlings';

/** Native modules fail at import in a browser, so each platform loads only its own services. */
async function loadPlatformServices(): Promise<Services> {
  if (Platform.OS !== 'web')
    return (await import('../src/device/deviceServices')).createDeviceServices();
  const { LoadSkiaWeb } = await import('@shopify/react-native-skia/lib/module/web');
  await LoadSkiaWeb({ locateFile: (fileName: string) => `/${fileName}` });
  suppressEmulatedClicks();
  suppressFlings();
  preserveDrawingBuffers();
  preventCanvasCulling();
  preventClippedScrolling();
  return (await import('./services/browserServices')).createBrowserServices();
}

// In a browser, CanvasKit must be loaded before any module that imports Skia.
const LazyDevApp = lazy(async () => {
  const platformServices = await loadPlatformServices();
  const { createDevApp } = await import('./createDevApp');
  return { default: await createDevApp(platformServices) };
});

registerRootComponent(() => (
  <Suspense>
    <LazyDevApp />
  </Suspense>
));
