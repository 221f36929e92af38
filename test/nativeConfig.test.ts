import { execFileSync } from 'node:child_process';

import withAndroidActivityLifecycle from '../config/withAndroidActivityLifecycle';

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
  it('adopts the scene life cycle, without which an Xcode 27 build closes at launch', () => {
    const { UISceneConfigurations } = infoPlist.UIApplicationSceneManifest;

    expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
      { UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
    ]);
  });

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

  it('keeps its activity when a keyboard is attached', () => {
    const configChanges = manifest.application[0].activity[0].$['android:configChanges'];

    expect(configChanges.split('|')).toEqual(
      expect.arrayContaining(['keyboard', 'keyboardHidden', 'navigation']),
    );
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

describe("Android's MainActivity", () => {
  const templateSource = execFileSync(
    'tar',
    [
      '-xzOf',
      'node_modules/expo/template.tgz',
      'package/android/app/src/main/java/com/helloworld/MainActivity.kt',
    ],
    { encoding: 'utf8' },
  );

  async function applyPlugin(contents) {
    const { mainActivity } = withAndroidActivityLifecycle({}).mods.android;
    const modResults = { path: 'MainActivity.kt', contents };
    return (await mainActivity({ modResults, modRequest: {} })).modResults.contents;
  }

  it('drops a replayed launch file before React Native starts', async () => {
    expect(await applyPlugin(templateSource)).toMatch(
      /fun onCreate.*LAUNCHED_FROM_HISTORY.*savedInstanceState != null.*intent\.data = null.*super\.onCreate/s,
    );
  });

  it('makes a later file the initial URL', async () => {
    expect(await applyPlugin(templateSource)).toMatch(/fun onNewIntent.*\s+setIntent\(intent\)/);
  });

  it('is unchanged by a second prebuild', async () => {
    const source = await applyPlugin(templateSource);

    expect(await applyPlugin(source)).toBe(source);
  });

  it('fails the prebuild when the template has changed', async () => {
    await expect(applyPlugin('class MainActivity')).rejects.toThrow('lacks the declaration');
  });
});
