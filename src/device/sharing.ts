import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { SharingService } from '../services/sharing';
import { formatFileName } from '../services/fileName';

const FILE_TYPES = {
  xml: { mimeType: 'application/xml', UTI: 'public.xml' },
  png: { mimeType: 'image/png', UTI: 'public.png' },
  json: { mimeType: 'application/json', UTI: 'public.json' },
};

export const deviceSharing: SharingService = {
  async shareFile({ title, format, content }, anchor) {
    const file = new File(Paths.cache, formatFileName(title, format));
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { ...FILE_TYPES[format], dialogTitle: title, anchor });
  },
};
