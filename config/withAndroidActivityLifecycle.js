const { AndroidConfig, withAndroidManifest, withMainActivity } = require('expo/config-plugins');

const ON_CREATE_DECLARATION = '  override fun onCreate(savedInstanceState: Bundle?) {\n';

/** Linking.getInitialURL() reads the activity's intent, which Android replays and never updates. */
const INTENT_HANDLING = `  // A file that arrives before JavaScript listens must become the initial URL.
  override fun onNewIntent(intent: android.content.Intent) {
    setIntent(intent)
    super.onNewIntent(intent)
  }

${ON_CREATE_DECLARATION}    // A recreation and a start from Recents replay an intent whose file is already imported.
    val isFromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (savedInstanceState != null || isFromRecents) intent.data = null
`;

function addIntentHandling(config) {
  const { contents, path } = config.modResults;
  if (contents.includes(INTENT_HANDLING)) return config;
  if (!contents.includes(ON_CREATE_DECLARATION))
    throw new Error(`${path} lacks the declaration "${ON_CREATE_DECLARATION.trim()}"`);
  config.modResults.contents = contents.replace(ON_CREATE_DECLARATION, INTENT_HANDLING);
  return config;
}

/** Attaching a keyboard with arrow keys changes `navigation`, which would recreate the activity. */
function addNavigationConfigChange(config) {
  const attributes = AndroidConfig.Manifest.getMainActivityOrThrow(config.modResults).$;
  const configChanges = new Set(attributes['android:configChanges'].split('|')).add('navigation');
  attributes['android:configChanges'] = [...configChanges].join('|');
  return config;
}

module.exports = function withAndroidActivityLifecycle(config) {
  return withAndroidManifest(
    withMainActivity(config, addIntentHandling),
    addNavigationConfigChange,
  );
};
