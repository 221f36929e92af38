import type * as ReactNativeSkia from '@shopify/react-native-skia';

/** The part of the Skia package that drawing uses. Its headless entry point provides it in Node. */
export type SkiaApi = Pick<
  typeof ReactNativeSkia,
  | 'Skia'
  | 'ClipOp'
  | 'FilterMode'
  | 'FontSlant'
  | 'MipmapMode'
  | 'PaintStyle'
  | 'StrokeCap'
  | 'StrokeJoin'
  | 'TextAlign'
  | 'TextDecoration'
  | 'TileMode'
>;
