const { createAppConfig } = require('./config/createAppConfig');

module.exports = createAppConfig('.');
