import { getDocumentAsync } from 'expo-document-picker';

import type { FileService } from '../../src/services/files';

export const browserFiles: FileService = {
  async pickFile() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    return (
      file && {
        name: file.name,
        byteCount: file.size,
        readBytes: async () => new Uint8Array(await file.arrayBuffer()),
      }
    );
  },
  subscribeToOpenedFiles: () => () => undefined,
};
