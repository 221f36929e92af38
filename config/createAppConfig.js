function createAppConfig(rootDirectory) {
  return {
    name: 'Lintel',
    slug: 'lintel',
    version: '1.0.0',
    platforms: ['ios', 'android'],
    icon: `${rootDirectory}/assets/icon.png`,
    userInterfaceStyle: 'automatic',
  };
}
module.exports = { createAppConfig };
