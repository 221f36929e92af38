import { getNameKey } from '../model/identity';
import { getViewDisplayName, getViewNodes } from '../model/queries/queries';
import type { Model, View } from '../model/records';
import type { ChatMessage } from './chat';
import { getRequestBatches, getRequestMessages } from './requestState';

export type ViewChange = 'fill' | 'rearrange';

export interface UnconfirmedViewChange {
  view: View;
  change: ViewChange;
}

/** English words that ask for each change. A request that matches none leads to a confirmation. */
const REQUEST_PATTERNS: Record<ViewChange, RegExp> = {
  fill: /\b(add|show|put|place|include|draw|fill|insert)\b/i,
  rearrange:
    /\b((re)?arrange|(re)?organi[sz]e|lay(out|\b.*\bout)|tidy|untangle|clean up|group|nest|move|position|put|place|align)\b/i,
};
const NEW_VIEW_PATTERN = /\b(a|new|another|separate) (\w+ )?(views?|diagrams?)\b/i;
const PUNCTUATION_PATTERN = /[\p{P}\p{S}]/gu;
const NEGATION_PATTERN = /\b(not|never|without|don['’]t)\b[^.,;!?]*/gi;

function hasUserContent(model: Model, view: View, messages: readonly ChatMessage[]): boolean {
  const agentNodeIds = new Set(
    getRequestBatches(messages).flatMap(
      ({ diff }) => diff?.nodes.filter(({ before }) => !before).map(({ id }) => id) ?? [],
    ),
  );
  return getViewNodes(model, view.id).some(({ id }) => !agentNodeIds.has(id));
}

/** The words of `text`, each between spaces, so that `includes` matches whole words only. */
function padWords(text: string): string {
  return ` ${getNameKey(text.replace(PUNCTUATION_PATTERN, ' '))} `;
}

function isChangeRequested(request: ChatMessage, view: View, change: ViewChange): boolean {
  const text = request.text.replace(NEGATION_PATTERN, '');
  const isViewNamed = padWords(text).includes(padWords(getViewDisplayName(view)));
  const isOpenViewMeant = request.focus?.viewId === view.id && !NEW_VIEW_PATTERN.test(text);
  return (isViewNamed || isOpenViewMeant) && REQUEST_PATTERNS[change].test(text);
}

function getViewAnswerKey(viewId: string, change: ViewChange): string {
  return `${change} ${viewId}`;
}

/** The user's answer to `viewChanges`. It holds for both changes, except that consent to fill is none to rearrange. */
export function buildViewAnswers(
  viewChanges: readonly UnconfirmedViewChange[],
  isConfirmed: boolean,
): Record<string, boolean> {
  const keys = viewChanges.flatMap(({ view, change }) => {
    const changes: ViewChange[] = isConfirmed ? ['fill', change] : ['fill', 'rearrange'];
    return changes.map((answered) => getViewAnswerKey(view.id, answered));
  });
  return Object.fromEntries(keys.map((key) => [key, isConfirmed]));
}

/**
 * Whether the latest request of `messages` may make `change` to `view`, or undefined when the user
 * must be asked. A view that holds only what this request drew needs no consent.
 */
export function getViewConsent(
  model: Model,
  messages: readonly ChatMessage[],
  view: View,
  change: ViewChange,
): boolean | undefined {
  const [request] = getRequestMessages(messages);
  if (!request || !hasUserContent(model, view, messages)) return true;
  return (
    isChangeRequested(request, view, change) ||
    request.viewAnswers?.[getViewAnswerKey(view.id, change)]
  );
}
