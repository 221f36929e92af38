const resolveWithWorklets = require('react-native-worklets/jest/resolver');

/** Skia's test environment resolves Node's builds of a package. Text decoding must use a device's. */
module.exports = function resolveModule(request, options) {
  return resolveWithWorklets(
    request,
    request.startsWith('@exodus/bytes') ? { ...options, conditions: ['react-native'] } : options,
  );
};
