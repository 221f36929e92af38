const { version } = require('../package.json');

const APPLICATION_ID = 'app.lintel.modeller';
const ARCHIMATE_TYPE_IDENTIFIER = 'com.archimatetool.archimate';
const BRAND_BACKGROUND = '#1A1A22';
const PRIVATE_NETWORKS = ['10.0.0.0/8', '172.16.0.0/12', '192.168.0.0/16'];

/** Apple's reason codes for the APIs that React Native and the Expo modules call. */
const ACCESSED_API_REASONS = {
  NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1'],
  NSPrivacyAccessedAPICategoryFileTimestamp: ['C617.1', '3B52.1'],
  NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
  NSPrivacyAccessedAPICategoryDiskSpace: ['E174.1', '85F4.1'],
};

const iosConfig = {
  bundleIdentifier: APPLICATION_ID,
  supportsTablet: true,
  config: { usesNonExemptEncryption: false },
  infoPlist: {
    NSLocalNetworkUsageDescription:
      'Lintel connects to the AI model server that you set up on your network.',
    NSAppTransportSecurity: {
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
      NSExceptionDomains: Object.fromEntries(
        PRIVATE_NETWORKS.map((network) => [network, { NSExceptionAllowsInsecureHTTPLoads: true }]),
      ),
    },
    // iOS hands Lintel a copy, so the colleague's file is never changed.
    LSSupportsOpeningDocumentsInPlace: false,
    CFBundleDocumentTypes: [
      {
        CFBundleTypeName: 'ArchiMate model',
        CFBundleTypeRole: 'Viewer',
        LSHandlerRank: 'Alternate',
        LSItemContentTypes: ['public.xml', ARCHIMATE_TYPE_IDENTIFIER],
      },
    ],
    UTImportedTypeDeclarations: [
      {
        UTTypeIdentifier: ARCHIMATE_TYPE_IDENTIFIER,
        UTTypeDescription: 'Archi model',
        UTTypeConformsTo: ['public.data', 'public.content'],
        UTTypeTagSpecification: { 'public.filename-extension': ['archimate'] },
      },
    ],
  },
  privacyManifests: {
    NSPrivacyTracking: false,
    NSPrivacyTrackingDomains: [],
    NSPrivacyCollectedDataTypes: [],
    NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([type, reasons]) => ({
      NSPrivacyAccessedAPIType: type,
      NSPrivacyAccessedAPITypeReasons: reasons,
    })),
  },
};

function createAndroidConfig(rootDirectory) {
  const foregroundImage = `${rootDirectory}/assets/adaptive-icon.png`;
  return {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage,
      monochromeImage: foregroundImage,
      backgroundColor: BRAND_BACKGROUND,
    },
    allowBackup: true,
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
    intentFilters: [
      {
        action: 'VIEW',
        category: ['DEFAULT'],
        // Android has no MIME type for .archimate, so such a file arrives as an octet stream.
        data: ['application/xml', 'text/xml', 'application/octet-stream'].map((mimeType) => ({
          scheme: 'content',
          mimeType,
        })),
      },
    ],
  };
}

function createPlugins(rootDirectory) {
  return [
    [
      'expo-splash-screen',
      {
        image: `${rootDirectory}/assets/splash-icon.png`,
        imageWidth: 160,
        backgroundColor: BRAND_BACKGROUND,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    `${rootDirectory}/config/withAndroidBackupRules`,
    `${rootDirectory}/config/withAndroidActivityLifecycle`,
    [
      'expo-speech-recognition',
      {
        microphonePermission: 'Lintel listens while you dictate what to build.',
        speechRecognitionPermission:
          'Lintel turns what you dictate into elements and relationships.',
      },
    ],
    'llama.rn',
    [
      'expo-build-properties',
      {
        // A build made with Xcode 27 closes at launch without the scene life cycle.
        ios: { enableSceneSupport: true },
        android: {
          // Android allows plain HTTP for all hosts or none. src/api limits it to local addresses.
          usesCleartextTraffic: true,
          extraProguardRules: '-keep class com.rnllama.** { *; }',
        },
      },
    ],
  ];
}

/** `rootDirectory` is the repository root, relative to the Expo project that reads this config. */
function createAppConfig(rootDirectory) {
  return {
    name: 'Lintel',
    slug: 'lintel',
    scheme: 'lintel',
    version,
    platforms: ['ios', 'android'],
    orientation: 'default',
    userInterfaceStyle: 'automatic',
    icon: `${rootDirectory}/assets/icon.png`,
    ios: iosConfig,
    android: createAndroidConfig(rootDirectory),
    plugins: createPlugins(rootDirectory),
  };
}

module.exports = { createAppConfig };
