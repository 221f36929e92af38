import type { Tokens } from '../token';
import { DISCOURSE_MARKERS, NAMING_MARKERS } from '../vocabulary/functionWords';
import { TYPE_WORDS } from '../vocabulary/typeWords';
import type { Anchor, OpenClause } from './anchor';
import type { KnownNames } from './knownNames';
import { matchCommand } from './matchCommand';
import { matchVerb } from './matchVerb';
import { matchRelationshipNoun } from './parseRelation';
import { followsPause, isRepeated, type ScanContext } from './scanContext';

/** A word that is both, such as "create", is a verb only directly after its subject. */
function matchAnchor(context: ScanContext, index: number): Anchor | undefined {
  const { tokens, clause } = context;
  // The second "create" of "add process create invoice and create invoice triggers …" is a name.
  if (isRepeated(context, index) && isRepeated(context, index + 1)) return undefined;
  const command = matchCommand(context, index);
  const verb = matchVerb(context, index);
  if (!command || !verb) return command ?? verb;
  const followsSubject =
    !clause.anchor && index > clause.startIndex && !followsPause(tokens, index);
  if (followsSubject) return verb;
  return verb.endIndex > command.endIndex ? verb : command;
}

/** The first command or verb after that of `clause`. Words inside a longer phrase are neither. */
export function findNextAnchor(
  tokens: Tokens,
  clause: OpenClause,
  names: KnownNames,
): Anchor | undefined {
  const { anchor: openAnchor } = clause;
  const bodyIndex = openAnchor?.endIndex ?? clause.startIndex;
  const noun = openAnchor?.kind === 'verb' ? undefined : matchRelationshipNoun(tokens, bodyIndex);
  const commandKind = openAnchor?.kind === 'command' ? openAnchor.word.kind : undefined;
  const context: ScanContext = {
    tokens,
    clause,
    names,
    commandKind: noun ? 'connect' : commandKind,
  };

  for (let index = noun?.endIndex ?? bodyIndex; index < tokens.length;) {
    const anchor = matchAnchor(context, index);
    const nameLength = names.getLengthAt(tokens, index);
    const phraseLength = Math.max(
      nameLength,
      TYPE_WORDS.matchAt(tokens, index)?.length ?? 0,
      DISCOURSE_MARKERS.matchAt(tokens, index)?.length ?? 0,
      NAMING_MARKERS.matchAt(tokens, index)?.length ?? 0,
    );
    // An element can be named like a keyword: "Support uses CRM".
    const isSubject = nameLength > 0 && matchVerb(context, index + nameLength)?.isFinite;
    if (anchor && anchor.endIndex - index >= phraseLength && !isSubject) return anchor;
    index += Math.max(phraseLength, 1);
  }
  return undefined;
}
