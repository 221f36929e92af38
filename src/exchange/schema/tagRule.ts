import type { ValueType } from './valueRules';

export type AttributeRule = ValueType & {
  /** Replaces a missing or invalid value. */
  fallback?: string;
  /** Without a valid value, the whole tag is left out. */
  isEssential?: boolean;
};

/** One complex type of the format. */
export interface TagRule {
  attributes?: Record<string, AttributeRule>;
  /** The allowed child tags, in their required order, each with the name of its rule. */
  children?: Record<string, string>;
  /** For a tag that holds text instead of children. */
  text?: ValueType;
  /** True when the children may come in any order. */
  isUnordered?: boolean;
  /** A text child that is added, blank, where it is missing. */
  requiredChild?: string;
  /** True when a parent may have the tag only once. */
  isSingle?: boolean;
  /** True for a container that is invalid without children. */
  isOmittedWhenEmpty?: boolean;
  /** Other spellings of attributes and children, in lower case. Letter case itself never matters. */
  aliases?: Record<string, string>;
  /** Tags that belong one level further down, each with the container that it belongs in. */
  containers?: Record<string, string>;
  /** True when the content is checked by its reader. */
  isOpaque?: boolean;
}
