const swcJest = require('@swc/jest');
const babelJest = require('babel-jest');

/** React Native's own sources are in Flow, which SWC cannot parse. */
const FLOW_PATH_PATTERN = /\/node_modules\/@?react-native\//;
/** The callbacks that a file hands to these libraries become worklets, as do functions with the directive. */
const WORKLET_SOURCE_PATTERN = /'worklet'|from 'react-native-(reanimated|gesture-handler)'/;
/** The preset's mock runs worklets on the JavaScript thread, so the libraries' own need no closure. */
const WORKLET_LIBRARY_PATH_PATTERN = /\/node_modules\/react-native-reanimated\//;

function needsBabel(source, filePath) {
  if (FLOW_PATH_PATTERN.test(filePath) || /@flow|EXPO_OS/.test(source)) return true;
  return WORKLET_SOURCE_PATTERN.test(source) && !WORKLET_LIBRARY_PATH_PATTERN.test(filePath);
}

function createSwcTransformer(parser) {
  const transform = { react: { runtime: 'automatic' } };
  return swcJest.createTransformer({ jsc: { target: 'es2022', parser, transform }, swcrc: false });
}

/** SWC is many times faster than Babel, so Babel gets only what needs babel-preset-expo. */
function createTransformer({ platform }) {
  const babel = babelJest.createTransformer({
    caller: { name: 'metro', bundler: 'jest', platform },
  });
  const typeScriptSwc = createSwcTransformer({ syntax: 'typescript' });
  const javaScriptSwc = createSwcTransformer({ syntax: 'ecmascript', jsx: true });

  function selectTransformer(source, filePath) {
    if (needsBabel(source, filePath)) return babel;
    return /\.tsx?$/.test(filePath) ? typeScriptSwc : javaScriptSwc;
  }

  return {
    getCacheKey: (source, filePath, options) =>
      selectTransformer(source, filePath).getCacheKey(source, filePath, options),
    process: (source, filePath, options) =>
      selectTransformer(source, filePath).process(source, filePath, options),
  };
}

module.exports = { createTransformer };
