import * as skiaApi from '@shopify/react-native-skia';
import { Asset } from 'expo-asset';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';

import { logRejection } from '../logging/log';
import { FONT_ASSETS } from '../theme/fontAssets';
import { createDrawingKit, type DrawingKit, type FontFiles } from './drawing/drawingKit';

const DrawingKitContext = createContext<DrawingKit | undefined>(undefined);

function loadFontFiles(): Promise<FontFiles> {
  return Promise.all(
    Object.entries(FONT_ASSETS).map(async ([family, assetModule]) => {
      const { localUri, uri } = await Asset.fromModule(assetModule).downloadAsync();
      return [family, await skiaApi.Skia.Data.fromURI(localUri ?? uri)] as const;
    }),
  );
}

/** Skia does not see the fonts that expo-font loads. Until its own copies arrive, it uses the system's. */
export function DrawingFontsProvider({ children }: { children: ReactNode }) {
  const [kit, setKit] = useState(() => createDrawingKit(skiaApi, []));

  useEffect(() => {
    loadFontFiles()
      .then((fontFiles) => setKit(createDrawingKit(skiaApi, fontFiles)))
      // The system's fonts stay in use.
      .catch(logRejection('Loading the drawing fonts failed'));
  }, []);

  return <DrawingKitContext value={kit}>{children}</DrawingKitContext>;
}

export function useDrawingKit(): DrawingKit {
  const kit = use(DrawingKitContext);
  if (!kit) throw new Error('DrawingFontsProvider is not mounted above this component');
  return kit;
}
