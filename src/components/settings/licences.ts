/** What Lintel ships or derives from, with the licence or credit that each requires. */
export const LICENCES: readonly { name: string; terms: string }[] = [
  {
    name: 'ArchiMate 3.2 relationship table and viewpoints',
    terms:
      'From the specification by The Open Group, as transcribed by Archi (MIT) and the ArchiMate Ontology (Apache-2.0)',
  },
  { name: 'Inter', terms: 'SIL Open Font License 1.1. The Inter Project Authors' },
  { name: 'Ionicons', terms: 'MIT. Ionic' },
  { name: 'React, React Native and Hermes', terms: 'MIT. Meta Platforms, Inc. and affiliates' },
  { name: 'Expo', terms: 'MIT. 650 Industries, Inc.' },
  { name: 'Skia', terms: 'BSD-3-Clause. Google Inc.' },
  { name: 'React Native Skia', terms: 'MIT. Shopify Inc.' },
  { name: 'Reanimated, Worklets, Gesture Handler and Screens', terms: 'MIT. Software Mansion' },
  { name: 'React Navigation', terms: 'MIT. React Navigation contributors' },
  { name: 'llama.rn and llama.cpp', terms: 'MIT. Their authors' },
  { name: 'crc-32', terms: 'Apache-2.0. SheetJS LLC' },
  { name: 'entities', terms: 'BSD-2-Clause. Felix Böhm' },
  { name: 'SQLite', terms: 'Public domain' },
  {
    name: 'Other libraries',
    terms:
      'MIT. Async Storage, axios, Bottom Sheet, @exodus/bytes, eventsource-parser, expo-key-event, expo-speech-recognition, fast-deep-equal, fast-xml-parser, fflate, image-size, Keyboard Controller, markdown-it, Papa Parse, partial-json, RBush, read-excel-file, Reanimated Color Picker, Safe Area Context, saxen, use-debounce, uuid, View Shot, write-excel-file, Zod and Zustand, by their authors',
  },
];
