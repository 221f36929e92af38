import type { DescribeTag } from '../describeNode';
import { quoteFileText, type NoticeCode, type NoticeLog } from '../report';
import { getLocalName, type XmlNode } from '../xml/xmlNode';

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
export function describePart(name: string): string {
  return USER_TERMS.get(name) ?? quoteFileText(getLocalName(name));
}

export interface Fault {
  code: NoticeCode;
  description: string;
}

/** What the checks of one file share. */
export interface CheckContext {
  log: NoticeLog;
  describeTag: DescribeTag;
  /** False for the formats in which another vocabulary and order are correct. */
  isStructureReported: boolean;
  nodeCount: number;
  checkedCount: number;
  /** The parser returns one tag for all repetitions of a style, and its check repairs it for all. */
  faultsByStyle: Map<XmlNode, Fault[]>;
}

export interface CheckScope {
  context: CheckContext;
  /** The nearest enclosing tag that the user knows by name, and its view. */
  owner: XmlNode;
  view?: XmlNode;
  /** Within a style: receives its faults, in place of the log. */
  styleFaults?: Fault[];
}

export function reportFault(scope: CheckScope, code: NoticeCode, description: string): void {
  const { context, owner, view, styleFaults } = scope;
  if (code === 'repairedStructure' && !context.isStructureReported) return;
  if (styleFaults) styleFaults.push({ code, description });
  else context.log.addNotice(code, `${description} in ${context.describeTag(owner, view)}`);
}

/** Most tags of a version 2 file have another spelling, so the description is built only if needed. */
export function reportSpelling(scope: CheckScope, name: string, properName: string): void {
  if (scope.context.isStructureReported)
    reportFault(
      scope,
      'repairedStructure',
      `${quoteFileText(name)} for ${describePart(properName)}`,
    );
}
