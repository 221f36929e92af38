import { types, type NodePath } from '@babel/core';
import { basename } from 'node:path';

import {
  classifyExpression,
  classifyValue,
  getInitDataName,
  type ValueKind,
} from './capturedValues';
import { createModuleLoader, parseProgram, type ReadSource } from './transformedModules';

/** Their first argument is meant to be a function of the JavaScript thread. */
const SCHEDULER_NAMES = ['scheduleOnRN', 'runOnJS'];
const GESTURE_CALLBACK_PATTERN = /^on(Begin|Start|Update|Change|End|Finalize|Touches\w+)$/;
/** The methods of shared values and of the built-in types that can be copied to the UI thread. */
const UI_THREAD_METHOD_NAMES = [
  ...['get', 'set', 'modify'],
  ...[Array, String, Number, Map, Set, RegExp, Object.getPrototypeOf(Uint8Array)].flatMap(
    ({ prototype }) => Object.getOwnPropertyNames(prototype),
  ),
];

/** A captured value that the worklet calls, or passes to a function that could call it. */
interface CapturedUse {
  /** The variable and the property keys after it. */
  names: string[];
  isCallee: boolean;
}

/** The variable that `path` is assigned to. Babel compiles `a?.()` to such an assignment. */
function getAliasName({ key, parent }: NodePath): string | undefined {
  if (key === 'init' && types.isVariableDeclarator(parent) && types.isIdentifier(parent.id))
    return parent.id.name;
  if (key === 'right' && types.isAssignmentExpression(parent) && types.isIdentifier(parent.left))
    return parent.left.name;
  return undefined;
}

function isScheduledFunction({ key, parent }: NodePath): boolean {
  const { callee } = parent as types.CallExpression;
  return key === 0 && SCHEDULER_NAMES.some((name) => types.isIdentifier(callee, { name }));
}

/** Follows the expression at `path`, whose value is `names`, through properties and aliases. */
function findUses(path: NodePath, names: string[], aliasNames: string[] = []): CapturedUse[] {
  if (path.key === 'callee') return [{ names, isCallee: true }];
  if (path.listKey === 'arguments')
    return isScheduledFunction(path) ? [] : [{ names, isCallee: false }];
  if (path.key === 'object' && path.parentPath) {
    const { property, computed } = path.parent as types.MemberExpression;
    const key = !computed && types.isIdentifier(property) ? property.name : '[]';
    return findUses(path.parentPath, [...names, key], aliasNames);
  }
  const aliasName = getAliasName(path);
  if (!aliasName || aliasNames.includes(aliasName)) return [];
  return getReferences(path, aliasName).flatMap((reference) =>
    findUses(reference, names, [...aliasNames, aliasName]),
  );
}

function getReferences(path: NodePath, name: string): NodePath[] {
  return path.scope.getBinding(name)?.referencePaths ?? [];
}

/** `code` is the string that the UI thread evaluates. It starts with `const {...} = this.__closure`. */
function findCapturedUses(code: string): CapturedUse[] {
  const uses: CapturedUse[] = [];
  parseProgram(`(${code})`).traverse({
    VariableDeclarator(path) {
      if (!types.matchesPattern(path.node.init, 'this.__closure')) return;
      for (const name of Object.keys(path.getBindingIdentifiers()))
        uses.push(...getReferences(path, name).flatMap((reference) => findUses(reference, [name])));
    },
  });
  return uses;
}

function getWorkletCode(factoryCall: NodePath, initDataName: string): string {
  const declarator = factoryCall.scope.getBinding(initDataName)?.path
    .node as types.VariableDeclarator;
  const properties = (declarator.init as types.ObjectExpression)
    .properties as types.ObjectProperty[];
  const code = properties.find(({ key }) => types.isIdentifier(key, { name: 'code' }))?.value;
  return (code as types.StringLiteral).value;
}

function isSafeUse({ names, isCallee }: CapturedUse, kind: ValueKind): boolean {
  if (kind === 'worklet') return true;
  if (!isCallee) return kind !== 'plainFunction';
  const methodName = names.slice(1).at(-1) ?? '';
  return kind === 'unknown' && UI_THREAD_METHOD_NAMES.includes(methodName);
}

/** A worklet is a variable, not a hoisted declaration, so an earlier one captures `undefined`. */
function isDefinedLater(factoryCall: NodePath, name: string): boolean {
  const binding = factoryCall.scope.getBinding(name);
  if (!binding?.path.isVariableDeclarator()) return false;
  const isInSameFunction = binding.path.getFunctionParent() === factoryCall.getFunctionParent();
  return isInSameFunction && (binding.path.node.start ?? 0) > (factoryCall.node.start ?? 0);
}

/** The plugin misses a gesture's callbacks unless the chain starts with `Gesture`. */
function getGestureCallbackName(call: NodePath<types.CallExpression>): string | undefined {
  const { callee } = call.node;
  if (!types.isMemberExpression(callee) || !types.isIdentifier(callee.property)) return undefined;
  const { name } = callee.property;
  if (!GESTURE_CALLBACK_PATTERN.test(name) || call.node.arguments.length === 0) return undefined;
  return call.getStatementParent()?.toString().includes('.runOnJS(true)') ? undefined : name;
}

/** Describes each use of a captured function that would throw on a device's UI thread. */
export function findWorkletFaults(filePaths: readonly string[], readSource: ReadSource): string[] {
  const loadModule = createModuleLoader(readSource);
  const faults = new Set<string>();
  for (const filePath of filePaths) {
    const location = { filePath, loadModule };
    loadModule(filePath).traverse({
      CallExpression(path) {
        const callbackName = getGestureCallbackName(path);
        const callback = path.get('arguments.0') as NodePath;
        if (callbackName && classifyExpression(callback, [], location) === 'plainFunction')
          faults.add(`${basename(filePath)}: ${callbackName} is not a worklet`);

        const initDataName = getInitDataName(path.node);
        if (!initDataName) return;
        for (const use of findCapturedUses(getWorkletCode(path, initDataName))) {
          const subject = `${basename(filePath)}: ${use.names.join('.')}`;
          if (isDefinedLater(path, use.names[0] ?? ''))
            faults.add(`${subject} is captured before its definition`);
          if (!isSafeUse(use, classifyValue(path, use.names, location)))
            faults.add(`${subject} is not a worklet`);
        }
      },
    });
  }
  return [...faults];
}
