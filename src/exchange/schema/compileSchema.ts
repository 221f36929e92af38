import type { AttributeRule, TagRule } from './tagRule';

interface ChildRule {
  name: string;
  /** Position in the parent's required order. */
  index: number;
  rule: CompiledRule;
}

type TagOptions = Omit<TagRule, 'attributes' | 'children' | 'containers' | 'aliases'>;

/** A TagRule with lookup tables, keyed by each exact name and by each lower-case spelling. */
export interface CompiledRule extends TagOptions {
  hasIdentifier: boolean;
  attributes: Map<string, { name: string; rule: AttributeRule }>;
  children: Map<string, ChildRule>;
  containers: Map<string, string>;
  /** The attributes that have a fallback or are essential. */
  requiredAttributes: { name: string; rule: AttributeRule }[];
}

function indexBySpelling<Entry extends { name: string }>(
  entries: Entry[],
  aliases: Record<string, string> = {},
): Map<string, Entry> {
  return new Map([
    ...Object.entries(aliases).flatMap(([alias, name]) =>
      entries.filter((entry) => entry.name === name).map((entry) => [alias, entry] as const),
    ),
    ...entries.map((entry) => [entry.name.toLowerCase(), entry] as const),
    ...entries.map((entry) => [entry.name, entry] as const),
  ]);
}

/** Links the rules of `schema` to each other, and returns the one named `rootName`. */
export function compileSchema(schema: Record<string, TagRule>, rootName: string): CompiledRule {
  const compiledRules = new Map<string, CompiledRule>();

  function compileRule(ruleName: string): CompiledRule {
    const existing = compiledRules.get(ruleName);
    if (existing) return existing;
    const source = schema[ruleName];
    if (!source) throw new RangeError(`schema has no rule named "${ruleName}"`);

    const attributes = Object.entries(source.attributes ?? {}).map(([name, rule]) => ({
      name,
      rule,
    }));
    // Every rule has every field, because objects of one shape are faster to read.
    const compiled: CompiledRule = {
      text: source.text,
      requiredChild: source.requiredChild,
      isUnordered: source.isUnordered,
      isSingle: source.isSingle,
      isOmittedWhenEmpty: source.isOmittedWhenEmpty,
      isOpaque: source.isOpaque,
      hasIdentifier: source.attributes?.identifier !== undefined,
      attributes: indexBySpelling(attributes, source.aliases),
      children: new Map(),
      containers: new Map(Object.entries(source.containers ?? {})),
      requiredAttributes: attributes.filter(({ rule }) => rule.fallback ?? rule.isEssential),
    };
    // Registered before its children are compiled, because a rule can contain itself.
    compiledRules.set(ruleName, compiled);
    const children = Object.entries(source.children ?? {}).map(([name, childRuleName], index) => ({
      name,
      index,
      rule: compileRule(childRuleName),
    }));
    compiled.children = indexBySpelling(children, source.aliases);
    return compiled;
  }

  return compileRule(rootName);
}
