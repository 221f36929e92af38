import { quoteFileText } from '../report';
import { createTextNode, findChild, getLocalName, type XmlNode } from '../xml/xmlNode';
import { describePart, reportFault, reportSpelling, type CheckScope } from './checkScope';
import type { CompiledRule } from './compileSchema';
import { repairValue } from './valueRules';

const IGNORED_XML_ATTRIBUTE = /^xmlns|schemaLocation$|^xml:space$/i;

/** Handles an attribute under a name that the rule does not have. Returns its proper name, if any. */
function renameAttribute(node: XmlNode, name: string, rule: CompiledRule, scope: CheckScope) {
  const value = node.attributes[name] ?? '';
  node.attributes[name] = undefined;
  const isKnownSpelling = rule.attributes.has(name);
  if (!isKnownSpelling && IGNORED_XML_ATTRIBUTE.test(name)) return undefined;

  const spelling = isKnownSpelling ? name : getLocalName(name).toLowerCase();
  const properName = rule.attributes.get(spelling)?.name;
  if (properName && node.attributes[properName] === undefined) {
    node.attributes[properName] = value;
    if (spelling === name || !name.includes(':')) reportSpelling(scope, name, properName);
    return properName;
  }
  const child = rule.children.get(spelling);
  if (child?.rule.text && !findChild(node, child.name)) {
    node.children.unshift(createTextNode(child.name, value));
    reportFault(scope, 'repairedStructure', `a misplaced ${describePart(child.name)}`);
  } else {
    reportFault(
      scope,
      'unsupportedContent',
      `${quoteFileText(getLocalName(name))} with the value ${quoteFileText(value)}`,
    );
  }
  return undefined;
}

/** Returns false when an essential attribute has no valid value. */
export function checkAttributes(node: XmlNode, rule: CompiledRule, scope: CheckScope): boolean {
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
      reportFault(scope, code, `${describePart(name)} ${quoteFileText(value)}`);
  }

  return rule.requiredAttributes.length === 0 || checkRequiredAttributes(node, rule, scope);
}

/** Returns false when an essential attribute is missing. */
function checkRequiredAttributes(node: XmlNode, rule: CompiledRule, scope: CheckScope): boolean {
  const { attributes } = node;
  for (const { name, rule: attributeRule } of rule.requiredAttributes) {
    if (attributes[name] !== undefined) continue;
    if (attributeRule.isEssential) {
      reportFault(
        scope,
        'unsupportedContent',
        `${describePart(node.name)} without a valid ${describePart(name)}`,
      );
      return false;
    }
    attributes[name] = attributeRule.fallback;
    reportFault(scope, 'repairedValue', `no ${describePart(name)}`);
  }
  return true;
}
