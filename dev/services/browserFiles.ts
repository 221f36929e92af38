import { getDocumentAsync } from 'expo-document-picker';

import type { FileService, IncomingFile } from '../../src/services/files';

async function openPicker({ multiple }: { multiple: boolean }): Promise<IncomingFile[]> {
  const { output } = await getDocumentAsync({ base64: false, multiple });
  return Array.from(output ?? [], (file) => ({
    name: file.name,
    byteCount: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  }));
}

export const browserFiles: FileService = {
  pickFile: async () => (await openPicker({ multiple: false }))[0],
  pickFiles: () => openPicker({ multiple: true }),
  subscribeToOpenedFiles: () => () => undefined,
};
