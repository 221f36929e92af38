import { nativeModules } from './nativeModules';

import { File, Paths } from 'expo-file-system';

const { getDocumentAsync } = nativeModules.ExpoDocumentPicker;

export const CANCELED_PICK = { canceled: true, assets: null };

export function writeFile(uri: string, content = 'abc'): File {
  const file = new File(uri);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  return file;
}

/** Makes the next picker return a cached copy of each file, with no size, as some providers do. */
export function preparePick(...names: string[]): File[] {
  const copies = names.map((name, index) => writeFile(`${Paths.cache.uri}picker/${index}`, name));
  const assets = copies.map(({ uri }, index) => ({ uri, name: names[index], size: null }));
  getDocumentAsync.mockResolvedValue({ canceled: false, assets });
  return copies;
}
