import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Linking } from 'react-native';

import type { FileService, IncomingFile } from '../services/files';

/** iOS hands over a file:// copy in the app's Inbox, and Android a content:// URI. */
const DOCUMENT_URL = /^(file|content):\/\//;
/** iOS never empties the Inbox, and includes it in backups. */
const INBOX_URL = /^file:.*\/Data\/Application\/[^/]+\/Documents\/Inbox\//;
/** A content URI ends in `primary:model.xml` or in a row id, and File exposes no display name. */
const MODEL_FILE_NAME = /[^:]+\.(xml|archimate)$/i;
const FALLBACK_FILE_NAME = 'Shared file';

function createOpenedFile(url: string): IncomingFile {
  const file = new File(url);
  return {
    name: MODEL_FILE_NAME.exec(file.name)?.[0] ?? FALLBACK_FILE_NAME,
    byteCount: file.size,
    readBytes: () => file.bytes(),
    deleteCopy: INBOX_URL.test(url) ? () => deleteFile(file) : undefined,
  };
}

function deleteFile(file: File): void {
  if (file.exists) file.delete();
}

/** iOS reports the launch URL for the life of the process, also to a scene that reconnects. */
function isDeletedInboxCopy(url: string): boolean {
  return INBOX_URL.test(url) && !new File(url).exists;
}

async function openPicker({ multiple }: { multiple: boolean }): Promise<IncomingFile[]> {
  // Android has no MIME type for .archimate, so any filter would grey those files out.
  const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true, multiple });
  return (assets ?? []).map(({ uri, name }) => {
    const copy = new File(uri);
    return {
      name,
      // Unlike the asset's size, this is known also where the document provider reports none.
      byteCount: copy.size,
      readBytes: () => copy.bytes(),
      deleteCopy: () => deleteFile(copy),
    };
  });
}

export const deviceFiles: FileService = {
  pickFile: async () => (await openPicker({ multiple: false }))[0],
  pickFiles: () => openPicker({ multiple: true }),

  subscribeToOpenedFiles(listener) {
    let lastUrl: string | undefined;
    function handleUrl(url: string): void {
      lastUrl = url;
      if (DOCUMENT_URL.test(url)) listener(createOpenedFile(url));
    }
    const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
    void Linking.getInitialURL().then((url) => {
      // On Android, a file that arrives during the launch is both an event and the initial URL.
      if (url && url !== lastUrl && !isDeletedInboxCopy(url)) handleUrl(url);
    });
    return () => subscription.remove();
  },
};
