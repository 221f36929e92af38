import { types, type NodePath } from '@babel/core';

import { resolveImport, type Program } from './transformedModules';

/** The packages whose functions run on the UI thread. */
const UI_THREAD_PACKAGES = [
  'react-native-reanimated',
  'react-native-worklets',
  '@shopify/react-native-skia',
];

/** `unknown` is a value that only exists at run time, such as a prop or a hook's result. */
export type ValueKind = 'worklet' | 'plainFunction' | 'otherPackage' | 'unknown';

interface SourceLocation {
  filePath: string;
  loadModule(filePath: string): Program;
}

/** The plugin replaces a worklet with `function nameFactory({...}) {...}({ initData, ...closure })`. */
export function getInitDataName(node: types.Node | null | undefined): string | undefined {
  if (!types.isCallExpression(node) || !types.isFunctionExpression(node.callee)) return undefined;
  const [argument] = node.arguments;
  const [first] = types.isObjectExpression(argument) ? argument.properties : [];
  const name = types.isObjectProperty(first) && types.isIdentifier(first.key) ? first.key.name : '';
  return /^_worklet_\d+_init_data$/.test(name) ? name : undefined;
}

export function classifyExpression(
  path: NodePath,
  keys: string[],
  location: SourceLocation,
): ValueKind {
  if (getInitDataName(path.node)) return 'worklet';
  if (path.isFunction()) return 'plainFunction';
  if (path.isIdentifier()) return classifyValue(path, [path.node.name, ...keys], location);
  if (path.isCallExpression() && types.isIdentifier(path.node.callee, { name: 'useCallback' }))
    return classifyExpression(path.get('arguments.0') as NodePath, keys, location);
  if (!path.isObjectExpression()) return 'unknown';

  const [key, ...otherKeys] = keys;
  const property = path
    .get('properties')
    .find(({ node }) => 'key' in node && types.isIdentifier(node.key, { name: key }));
  if (!property) return 'unknown';
  const value = property.isObjectProperty() ? property.get('value') : property;
  return classifyExpression(value as NodePath, otherKeys, location);
}

function classifyImport(specifier: NodePath, keys: string[], location: SourceLocation): ValueKind {
  const source = (specifier.parent as types.ImportDeclaration).source.value;
  if (!source.startsWith('.'))
    return UI_THREAD_PACKAGES.includes(source) ? 'worklet' : 'otherPackage';
  const filePath = resolveImport(location.filePath, source);
  const { node } = specifier;
  const names = types.isImportSpecifier(node)
    ? [(node.imported as types.Identifier).name, ...keys]
    : keys;
  return classifyValue(location.loadModule(filePath), names, { ...location, filePath });
}

/** Follows a variable, and the property `keys` after it, from the scope of `path` to its definition. */
export function classifyValue(
  path: NodePath,
  [name = '', ...keys]: string[],
  location: SourceLocation,
): ValueKind {
  const definition = path.scope.getBinding(name)?.path;
  // A nested worklet captures a parameter of the outer worklet's factory.
  const outerCall = definition?.listKey === 'params' && definition.parentPath?.parentPath;
  if (outerCall && getInitDataName(outerCall.node))
    return classifyValue(outerCall, [name, ...keys], location);
  if (definition?.parentPath?.isImportDeclaration())
    return classifyImport(definition, keys, location);
  if (definition?.isFunctionDeclaration()) return 'plainFunction';
  if (definition?.isVariableDeclarator() && types.isIdentifier(definition.node.id))
    return classifyExpression(definition.get('init') as NodePath, keys, location);
  return 'unknown';
}
