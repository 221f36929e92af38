import { execFileSync } from 'node:child_process';

let config;
let infoPlist;
let manifest;

beforeAll(() => {
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  config = JSON.parse(output);
  infoPlist = config._internal.modResults.ios.infoPlist;
  manifest = config._internal.modResults.android.manifest.manifest;
});

describe('iOS', () => {
  it('asks only for the microphone, speech and the local network, each in its own words', () => {
    const usageTexts = Object.entries(infoPlist).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );

    expect(Object.fromEntries(usageTexts)).toEqual({
      NSLocalNetworkUsageDescription: expect.stringMatching(/^Lintel connects/),
      NSMicrophoneUsageDescription: expect.stringMatching(/^Lintel listens/),
      NSSpeechRecognitionUsageDescription: expect.stringMatching(/^Lintel turns/),
    });
  });

  it('allows plain HTTP on the local network only', () => {
    expect(infoPlist.NSAppTransportSecurity).toMatchObject({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });

  it('declares no tracking and no collected data', () => {
    expect(config.ios.privacyManifests).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
    });
  });

  it('supports all four iPad orientations', () => {
    expect(infoPlist['UISupportedInterfaceOrientations~ipad']).toHaveLength(4);
  });

  it('supports split view', () => {
    expect(infoPlist.UIRequiresFullScreen).toBe(false);
  });

  it('opens XML and Archi files from other apps', () => {
    expect(infoPlist.CFBundleDocumentTypes[0].LSItemContentTypes).toEqual([
      'public.xml',
      'com.archimatetool.archimate',
    ]);
  });
});

describe('Android', () => {
  it('asks only for the network, vibration and the microphone', () => {
    const permissions = manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');

    expect(permissions.map(({ $ }) => $['android:name']).sort()).toEqual([
      'android.permission.INTERNET',
      'android.permission.RECORD_AUDIO',
      'android.permission.VIBRATE',
    ]);
  });

  it('allows plain HTTP, for a local server', () => {
    expect(manifest.application[0].$['android:usesCleartextTraffic']).toBe('true');
  });

  it("uses Lintel's backup rules, which include the database", () => {
    expect(manifest.application[0].$).toMatchObject({
      'android:allowBackup': 'true',
      'android:fullBackupContent': '@xml/backup_rules',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  it('opens XML files from other apps', () => {
    const data = manifest.application[0].activity[0]['intent-filter'].flatMap(
      (filter) => filter.data ?? [],
    );

    expect(data).toContainEqual({
      $: { 'android:scheme': 'content', 'android:mimeType': 'text/xml' },
    });
  });
});
