import { runTask, type PausableTask } from '../../tasks/pausableTask';
import { createTagDescriber } from '../describeNode';
import { quoteFileText, type NoticeLog } from '../report';
import {
  countNodes,
  createXmlNode,
  createTextNode,
  findChild,
  STYLE_TAG_NAME,
  type XmlNode,
} from '../xml/xmlNode';
import { checkAttributes } from './checkAttributes';
import {
  describePart,
  reportFault,
  reportSpelling,
  type CheckContext,
  type CheckScope,
} from './checkScope';
import { compileSchema, type CompiledRule } from './compileSchema';
import { EXCHANGE_SCHEMA } from './exchangeSchema';
import { repairValue } from './valueRules';

const MODEL_RULE = compileSchema(EXCHANGE_SCHEMA, 'model');
const NODES_PER_STEP = 500;

/** Gives `child` its proper name, or wraps it in the container that it belongs in. */
function adoptChild(child: XmlNode, rule: CompiledRule, scope: CheckScope): XmlNode | undefined {
  const spelling = child.name.toLowerCase();
  const properName = rule.children.get(spelling)?.name;
  const containerName = rule.containers.get(spelling);
  if (properName) {
    reportSpelling(scope, child.name, properName);
    child.name = properName;
    return child;
  }
  if (containerName) {
    reportFault(scope, 'repairedStructure', `a misplaced ${describePart(child.name)}`);
    return createXmlNode(containerName, {}, [child]);
  }
  reportFault(scope, 'unsupportedContent', describePart(child.name));
  return undefined;
}

function enterScope(node: XmlNode, scope: CheckScope): CheckScope {
  return { context: scope.context, owner: node, view: node.name === 'view' ? node : scope.view };
}

/** Checks `style` once, and reports its faults for each of its owners. */
function checkStyle(style: XmlNode, rule: CompiledRule, scope: CheckScope): void {
  const { faultsByStyle } = scope.context;
  let styleFaults = faultsByStyle.get(style);
  if (!styleFaults) {
    styleFaults = [];
    faultsByStyle.set(style, styleFaults);
    const styleScope = { ...scope, styleFaults };
    checkAttributes(style, rule, styleScope);
    runTask(checkChildren(style, rule, styleScope));
    checkText(style, rule, styleScope, true);
  }
  styleFaults.forEach(({ code, description }) => reportFault(scope, code, description));
}

function* checkChildren(node: XmlNode, rule: CompiledRule, scope: CheckScope): PausableTask {
  const { context } = scope;
  const children: XmlNode[] = [];
  const singleNames: string[] = [];
  let previousIndex = 0;
  let isInOrder = true;
  for (let index = 0; index < node.children.length; index += 1) {
    const original = node.children[index] as XmlNode;
    context.checkedCount += 1;
    if (context.checkedCount % NODES_PER_STEP === 0)
      yield Math.min(context.checkedCount / context.nodeCount, 1);

    let child: XmlNode | undefined = original;
    let childRule = rule.children.get(original.name);
    if (childRule?.name !== original.name) {
      child = adoptChild(original, rule, scope);
      childRule = child && rule.children.get(child.name);
    }
    if (!child || !childRule) continue;
    const { name, rule: tagRule } = childRule;
    // The readers compare names often, which is faster with the schema's own string.
    child.name = name;

    if (name === STYLE_TAG_NAME) {
      checkStyle(child, tagRule, scope);
    } else if (!tagRule.isOpaque) {
      const childScope = tagRule.hasIdentifier ? enterScope(child, scope) : scope;
      if (!checkAttributes(child, tagRule, childScope)) continue;
      const hasChildren = child.children.length > 0;
      if (hasChildren && !tagRule.text) yield* checkChildren(child, tagRule, childScope);
      if (!checkText(child, tagRule, childScope, hasChildren)) continue;
    }
    if (tagRule.isSingle) {
      if (singleNames.includes(name)) {
        reportFault(scope, 'unsupportedContent', `a second ${describePart(name)}`);
        continue;
      }
      singleNames.push(name);
    }
    if (childRule.index < previousIndex) isInOrder = false;
    previousIndex = childRule.index;
    children.push(child);
  }
  node.children = children;

  if (!isInOrder && !rule.isUnordered) {
    const getIndex = (child: XmlNode) => rule.children.get(child.name)?.index ?? 0;
    children.sort((first, second) => getIndex(first) - getIndex(second));
    reportFault(scope, 'repairedStructure', 'the order of sections');
  }
}

/** Runs once the children are checked. Returns false when `node` must be left out. */
function checkText(
  node: XmlNode,
  rule: CompiledRule,
  scope: CheckScope,
  hadChildren: boolean,
): boolean {
  const { text, requiredChild, isOmittedWhenEmpty } = rule;
  if (text) {
    node.text = repairValue(node.text, text) ?? '';
    if (node.children.length > 0)
      reportFault(scope, 'unsupportedContent', `the formatting of a ${describePart(node.name)}`);
    node.children = [];
    return true;
  }
  let unexpectedText = node.ownText?.trim();
  node.text = '';
  if (requiredChild && !findChild(node, requiredChild)) {
    node.children.unshift(createTextNode(requiredChild, (!hadChildren && unexpectedText) || ''));
    reportFault(scope, 'repairedValue', `no ${describePart(requiredChild)}`);
    if (!hadChildren) unexpectedText = undefined;
  }
  if (unexpectedText)
    reportFault(scope, 'unsupportedContent', `the text ${quoteFileText(unexpectedText)}`);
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
  const context: CheckContext = {
    log,
    describeTag: createTagDescriber(root),
    isStructureReported,
    nodeCount: countNodes(root),
    checkedCount: 0,
    faultsByStyle: new Map(),
  };
  const scope = { context, owner: root };
  checkAttributes(root, MODEL_RULE, scope);
  yield* checkChildren(root, MODEL_RULE, scope);
  checkText(root, MODEL_RULE, scope, true);
}
