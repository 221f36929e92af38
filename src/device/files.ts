import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Linking } from 'react-native';

import type { FileService, IncomingFile } from '../services/files';

/** iOS hands over a file:// copy in the app's Inbox, and Android a content:// URI. */
const DOCUMENT_URL = /^(file|content):\/\//;
/** iOS never empties the Inbox, and includes it in backups. */
const INBOX_URL = /^file:.*\/Data\/Application\/[^/]+\/Documents\/Inbox\//;

function createOpenedFile(url: string): IncomingFile {
  const file = new File(url);
  async function readBytes(): Promise<Uint8Array> {
    const bytes = await file.bytes();
    if (INBOX_URL.test(url)) file.delete();
    return bytes;
  }
  return { name: file.name, byteCount: file.size, readBytes };
}

function createDeviceFiles(): FileService {
  /** Linking reports the launch URL for the app's whole life, but it must be imported only once. */
  let isLaunchUrlHandled = false;

  return {
    async pickFile() {
      // Android has no MIME type for .archimate, so any filter would grey those files out.
      const asset = (await getDocumentAsync({ type: '*/*' })).assets?.[0];
      return (
        asset && {
          name: asset.name,
          byteCount: asset.size,
          readBytes: () => new File(asset.uri).bytes(),
        }
      );
    },

    subscribeToOpenedFiles(listener) {
      function handleUrl(url: string | null): void {
        if (url && DOCUMENT_URL.test(url)) listener(createOpenedFile(url));
      }
      if (!isLaunchUrlHandled) void Linking.getInitialURL().then(handleUrl);
      isLaunchUrlHandled = true;
      const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
      return () => subscription.remove();
    },
  };
}

export const deviceFiles = createDeviceFiles();
