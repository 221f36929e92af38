/** By file name extension: how Android (`mimeType`) and iOS (`UTI`) identify each shared format. */
export const FILE_FORMATS = {
  archimate: { mimeType: 'application/octet-stream', UTI: 'com.archimatetool.archimate' },
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  html: { mimeType: 'text/html', UTI: 'public.html' },
  json: { mimeType: 'application/json', UTI: 'public.json' },
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  png: { mimeType: 'image/png', UTI: 'public.png' },
  svg: { mimeType: 'image/svg+xml', UTI: 'public.svg-image' },
  txt: { mimeType: 'text/plain', UTI: 'public.plain-text' },
  xlsx: {
    mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    UTI: 'org.openxmlformats.spreadsheetml.sheet',
  },
  xml: { mimeType: 'application/xml', UTI: 'public.xml' },
  zip: { mimeType: 'application/zip', UTI: 'public.zip-archive' },
};

export type FileFormat = keyof typeof FILE_FORMATS;
