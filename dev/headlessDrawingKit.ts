import * as headlessSkia from '@shopify/react-native-skia/lib/commonjs/headless';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/commonjs/web/LoadSkiaWeb';
import { readFileSync } from 'node:fs';

import { createDrawingKit, type DrawingKit } from '../src/canvas/drawing/drawingKit';
import type { SkiaApi } from '../src/canvas/drawing/skiaApi';
import { FONT_FAMILIES } from '../src/theme/tokens';

export function readFontFile(family: string): Uint8Array {
  const directory = family.replace('Inter_', '');
  const path = require.resolve(`@expo-google-fonts/inter/${directory}/${family}.ttf`);
  return new Uint8Array(readFileSync(path));
}

/** The app's drawing code on Skia's documented headless entry point, for Node. */
export async function loadHeadlessDrawingKit(): Promise<DrawingKit> {
  await LoadSkiaWeb();
  // The entry point ships its own copy of the type declarations, whose enums do not unify.
  const api = { ...headlessSkia, ...headlessSkia.getSkiaExports() } as unknown as SkiaApi;
  const fontFiles = Object.values(FONT_FAMILIES).map(
    (family) => [family, api.Skia.Data.fromBytes(readFontFile(family))] as const,
  );
  return createDrawingKit(api, fontFiles);
}
