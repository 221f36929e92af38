import type { PausableTask } from '../../tasks/pausableTask';
import { createTagDescriber, type DescribeTag } from '../describeNode';
import { quoteFileText, type NoticeCode, type NoticeLog } from '../report';
import {
  countNodes,
  createXmlNode,
  createTextNode,
  findChild,
  getLocalName,
  type XmlNode,
} from '../xml/xmlNode';
import { compileSchema, type CompiledRule } from './compileSchema';
import { EXCHANGE_SCHEMA } from './exchangeSchema';
import { repairValue } from './valueRules';

const MODEL_RULE = compileSchema(EXCHANGE_SCHEMA, 'model');
const IGNORED_XML_ATTRIBUTE = /^xmlns|schemaLocation$|^xml:space$/i;

const NODES_PER_STEP = 500;

const USER_TERMS = new Map([
  ['x', 'horizontal position'],
  ['y', 'vertical position'],
  ['w', 'width'],
  ['h', 'height'],
  ['r', 'red'],
  ['g', 'green'],
  ['b', 'blue'],
  ['a', 'opacity'],
  ['lineWidth', 'line width'],
  ['accessType', 'access type'],
  ['isDirected', 'direction'],
  ['xml:lang', 'language'],
  ['bendpoint', 'joint'],
  ['documentation', 'description'],
  ['name', 'name'],
]);

/** A tag or attribute in the user's words, or else as the file spells it. */
function describePart(name: string): string {
  return USER_TERMS.get(name) ?? quoteFileText(getLocalName(name));
}

interface Scope {
  log: NoticeLog;
  describeTag: DescribeTag;
  /** False for the formats in which another vocabulary and order are correct. */
  isStructureReported: boolean;
  /** The nearest enclosing tag that the user knows by name, and its view. */
  owner: XmlNode;
  view?: XmlNode;
  progress: { checkedCount: number; nodeCount: number };
}

function addNotice(
  { log, describeTag, owner, view, isStructureReported }: Scope,
  code: NoticeCode,
  fault: string,
) {
  if (code !== 'repairedStructure' || isStructureReported)
    log.addNotice(code, `${fault} in ${describeTag(owner, view)}`);
}

/** Handles an attribute under a name that the rule does not have. Returns its proper name, if any. */
function renameAttribute(node: XmlNode, name: string, rule: CompiledRule, scope: Scope) {
  const value = node.attributes[name] ?? '';
  node.attributes[name] = undefined;
  if (IGNORED_XML_ATTRIBUTE.test(name)) return undefined;

  const spelling = getLocalName(name).toLowerCase();
  const properName = rule.attributes.get(spelling)?.name;
  const child = rule.children.get(spelling);
  if (properName && node.attributes[properName] === undefined) {
    node.attributes[properName] = value;
    if (spelling === name || !name.includes(':'))
      addNotice(
        scope,
        'repairedStructure',
        `${quoteFileText(name)} for ${describePart(properName)}`,
      );
    return properName;
  }
  if (child?.rule.source.text && !findChild(node, child.name)) {
    node.children.unshift(createTextNode(child.name, value));
    addNotice(scope, 'repairedStructure', `a misplaced ${describePart(child.name)}`);
  } else {
    addNotice(
      scope,
      'unsupportedContent',
      `${quoteFileText(getLocalName(name))} with the value ${quoteFileText(value)}`,
    );
  }
  return undefined;
}

/** Returns false when an essential attribute has no valid value. */
function checkAttributes(node: XmlNode, rule: CompiledRule, scope: Scope): boolean {
  const { attributes } = node;
  for (const name in attributes) {
    const value = attributes[name];
    if (value === undefined) continue;
    let attribute = rule.attributes.get(name);
    if (attribute?.name !== name)
      attribute = rule.attributes.get(renameAttribute(node, name, rule, scope) ?? '');
    if (!attribute) continue;

    const repaired = repairValue(value, attribute.rule) ?? attribute.rule.fallback;
    if (repaired === value) continue;
    attributes[attribute.name] = repaired;
    // The format ignores the whitespace around a value.
    if (repaired === value.trim()) continue;
    // ArchiMate 2.1 separates the items of a list with bars.
    const code = attribute.rule.kind === 'list' ? 'repairedStructure' : 'repairedValue';
    if (repaired !== undefined || !attribute.rule.isEssential)
      addNotice(scope, code, `${describePart(name)} ${quoteFileText(value)}`);
  }

  for (const { name, rule: attributeRule } of rule.requiredAttributes) {
    if (attributes[name] !== undefined) continue;
    if (attributeRule.isEssential) {
      addNotice(
        scope,
        'unsupportedContent',
        `${describePart(node.name)} without a valid ${describePart(name)}`,
      );
      return false;
    }
    attributes[name] = attributeRule.fallback;
    addNotice(scope, 'repairedValue', `no ${describePart(name)}`);
  }
  return true;
}

/** Gives `child` its proper name, or wraps it in the container that it belongs in. */
function adoptChild(child: XmlNode, rule: CompiledRule, scope: Scope): XmlNode | undefined {
  const spelling = child.name.toLowerCase();
  const properName = rule.children.get(spelling)?.name;
  const containerName = rule.containers.get(spelling);
  if (properName) {
    addNotice(
      scope,
      'repairedStructure',
      `${quoteFileText(child.name)} for ${describePart(properName)}`,
    );
    child.name = properName;
    return child;
  }
  if (containerName) {
    addNotice(scope, 'repairedStructure', `a misplaced ${describePart(child.name)}`);
    return createXmlNode(containerName, {}, [child]);
  }
  addNotice(scope, 'unsupportedContent', describePart(child.name));
  return undefined;
}

function enterScope(node: XmlNode, rule: CompiledRule, scope: Scope): Scope {
  if (!rule.source.attributes?.identifier) return scope;
  return { ...scope, owner: node, view: node.name === 'view' ? node : scope.view };
}

function* checkChildren(node: XmlNode, rule: CompiledRule, scope: Scope): PausableTask {
  const { progress } = scope;
  const children: XmlNode[] = [];
  const singleNames: string[] = [];
  let previousIndex = 0;
  let isInOrder = true;
  for (const original of node.children) {
    progress.checkedCount += 1;
    if (progress.checkedCount % NODES_PER_STEP === 0)
      yield Math.min(progress.checkedCount / progress.nodeCount, 1);

    const knownRule = rule.children.get(original.name);
    const isKnown = knownRule?.name === original.name;
    const child = isKnown ? original : adoptChild(original, rule, scope);
    const childRule = isKnown ? knownRule : child && rule.children.get(child.name);
    if (!child || !childRule) continue;
    if (!childRule.rule.source.isOpaque) {
      const childScope = enterScope(child, childRule.rule, scope);
      if (!checkAttributes(child, childRule.rule, childScope)) continue;
      const hasChildren = child.children.length > 0;
      if (hasChildren && !childRule.rule.source.text)
        yield* checkChildren(child, childRule.rule, childScope);
      if (!checkText(child, childRule.rule, childScope, hasChildren)) continue;
    }
    if (singleNames.includes(child.name)) {
      addNotice(scope, 'unsupportedContent', `a second ${describePart(child.name)}`);
      continue;
    }
    if (childRule.rule.source.isSingle) singleNames.push(child.name);
    if (childRule.index < previousIndex) isInOrder = false;
    previousIndex = childRule.index;
    children.push(child);
  }
  node.children = children;

  if (!isInOrder && !rule.source.isUnordered) {
    const getIndex = (child: XmlNode) => rule.children.get(child.name)?.index ?? 0;
    children.sort((first, second) => getIndex(first) - getIndex(second));
    addNotice(scope, 'repairedStructure', 'the order of sections');
  }
}

/** Runs once the children are checked. Returns false when `node` must be left out. */
function checkText(node: XmlNode, rule: CompiledRule, scope: Scope, hadChildren: boolean): boolean {
  const { text, requiredChild, isOmittedWhenEmpty } = rule.source;
  if (text) {
    node.text = repairValue(node.text, text) ?? '';
    if (node.children.length > 0)
      addNotice(scope, 'unsupportedContent', `the formatting of a ${describePart(node.name)}`);
    node.children = [];
    return true;
  }
  let unexpectedText = node.ownText?.trim();
  node.text = '';
  if (requiredChild && !findChild(node, requiredChild)) {
    node.children.unshift(createTextNode(requiredChild, (!hadChildren && unexpectedText) || ''));
    addNotice(scope, 'repairedValue', `no ${describePart(requiredChild)}`);
    if (!hadChildren) unexpectedText = undefined;
  }
  if (unexpectedText)
    addNotice(scope, 'unsupportedContent', `the text ${quoteFileText(unexpectedText)}`);
  return node.children.length > 0 || !isOmittedWhenEmpty;
}

/**
 * Makes `root` conform to the bundled schema, in place. A violation with one clear reading is
 * repaired, anything else is removed, and both are logged. References are left to the readers.
 */
export function* checkSchema(
  root: XmlNode,
  log: NoticeLog,
  isStructureReported: boolean,
): PausableTask {
  root.name = 'model';
  const scope: Scope = {
    log,
    describeTag: createTagDescriber(root),
    isStructureReported,
    owner: root,
    progress: { checkedCount: 0, nodeCount: countNodes(root) },
  };
  checkAttributes(root, MODEL_RULE, scope);
  yield* checkChildren(root, MODEL_RULE, scope);
  checkText(root, MODEL_RULE, scope, true);
}
