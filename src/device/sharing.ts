import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { createId } from '../model/ids';
import { FILE_FORMATS } from '../services/fileFormats';
import { formatFileName } from '../services/fileName';
import type { SharingService } from '../services/sharing';

const getSharingDirectory = () => new Directory(Paths.cache, 'shared');

export const deviceSharing: SharingService = {
  async shareFile({ title, format, content }, anchor) {
    // Android grants access by path, so a reused path would expose this file to an earlier receiver.
    const outputDirectory = new Directory(getSharingDirectory(), createId());
    outputDirectory.create({ intermediates: true });
    try {
      const file = new File(outputDirectory, formatFileName(title, format));
      file.create();
      file.write(content);
      // The receiving app can still be reading when this resolves, so the file is kept.
      await shareAsync(file.uri, { ...FILE_FORMATS[format], dialogTitle: title, anchor });
    } catch (error) {
      outputDirectory.delete();
      throw error;
    }
  },

  async deleteSharedFiles() {
    const directory = getSharingDirectory();
    if (directory.exists) directory.delete();
  },
};
