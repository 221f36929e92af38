const swcJest = require('@swc/jest');
const babelJest = require('babel-jest');

/** The callbacks that a file hands to these libraries become worklets, as do functions with the directive. */
const WORKLET_SOURCE_PATTERN = /'worklet'|from 'react-native-(reanimated|gesture-handler)'/;
/** The preset's mock runs worklets on the JavaScript thread, so the library's own need no closure. */
const WORKLET_LIBRARY_PATH_PATTERN = /\/node_modules\/react-native-reanimated\//;
const FLOW_PATH_PATTERN = /\/node_modules\/@?react-native\//;
/** Tests and their helpers register hooks at import, and @exodus/bytes inspects the globals. */
const EAGER_PATH_PATTERN = /\.test\.tsx?$|\/test\/(support|acceptance)\/|\/node_modules\/@exodus\//;

const PARSERS = {
  typescript: { syntax: 'typescript' },
  ecmascript: { syntax: 'ecmascript', jsx: true },
  flow: { syntax: 'flow', jsx: true, all: true, enums: true, components: true },
};

function needsBabel(source, filePath) {
  if (source.includes('EXPO_OS')) return true;
  return WORKLET_SOURCE_PATTERN.test(source) && !WORKLET_LIBRARY_PATH_PATTERN.test(filePath);
}

function getSyntax(source, filePath) {
  if (/\.tsx?$/.test(filePath)) return 'typescript';
  return FLOW_PATH_PATTERN.test(filePath) || source.includes('@flow') ? 'flow' : 'ecmascript';
}

/** Returns a transformer for each syntax. With `isLazy`, an import is loaded on its first use. */
function createSwcTransformers({ isLazy }) {
  const entries = Object.entries(PARSERS).map(([syntax, parser]) => {
    // In Flow, a class field without a value only declares a type.
    const transform = {
      react: { runtime: 'automatic' },
      useDefineForClassFields: syntax !== 'flow',
    };
    const options = {
      jsc: { target: 'es2022', parser, transform },
      module: { lazy: isLazy && { patterns: ['.*'] } },
      swcrc: false,
    };
    return [syntax, swcJest.createTransformer(options)];
  });
  return Object.fromEntries(entries);
}

/**
 * SWC is many times faster than Babel, so Babel gets only what needs babel-preset-expo.
 * Without a `platform`, nothing does.
 */
function createTransformer({ platform }) {
  const babel = babelJest.createTransformer({
    caller: { name: 'metro', bundler: 'jest', platform },
  });
  const eagerSwc = createSwcTransformers({ isLazy: false });
  const lazySwc = createSwcTransformers({ isLazy: true });

  function selectTransformer(source, filePath) {
    if (platform && needsBabel(source, filePath)) return babel;
    const swc = EAGER_PATH_PATTERN.test(filePath) ? eagerSwc : lazySwc;
    return swc[getSyntax(source, filePath)];
  }

  return {
    getCacheKey: (source, filePath, options) =>
      selectTransformer(source, filePath).getCacheKey(source, filePath, options),
    process: (source, filePath, options) =>
      selectTransformer(source, filePath).process(source, filePath, options),
  };
}

module.exports = { createTransformer };
