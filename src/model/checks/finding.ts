import type { Command } from '../commands/command';

export type CheckRule =
  | 'invalid-relationship'
  | 'mixed-junction'
  | 'duplicate-element'
  | 'unused-element'
  | 'unused-relationship'
  | 'empty-view'
  | 'viewpoint-violation'
  | 'nesting-without-relationship';

export interface Fix {
  label: string;
  commands: Command[];
}

export interface Finding {
  rule: CheckRule;
  /** The first is the record to reveal. */
  recordIds: string[];
  /** In the user's words. */
  message: string;
  fix?: Fix;
}
