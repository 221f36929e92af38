import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { FileService } from '../services/files';

export const deviceFiles: FileService = {
  async pickFile() {
    const asset = (await getDocumentAsync({ type: '*/*' })).assets?.[0];
    return (
      asset && {
        name: asset.name,
        byteCount: asset.size,
        readBytes: () => new File(asset.uri).bytes(),
      }
    );
  },
  subscribeToOpenedFiles: () => () => undefined,
};
