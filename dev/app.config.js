const { createAppConfig } = require('../config/createAppConfig');

module.exports = {
  ...createAppConfig('..'),
  platforms: ['ios', 'android', 'web'],
  web: { favicon: '../assets/logo.png' },
};
