import { getNameKey } from '../model/identity';
import { getViewDisplayName, getViewNodes } from '../model/queries/queries';
import type { Model, View } from '../model/records';
import type { ChatMessage } from './chat';
import { getRequestBatches, getRequestMessages } from './requestState';

export type ViewChange = 'fill' | 'rearrange';

export interface ViewClaim {
  view: View;
  change: ViewChange;
}

/** A request in other words, or in another language, leads to a question instead. */
const REQUEST_PATTERNS: Record<ViewChange, RegExp> = {
  fill: /\b(add|show|put|place|include|draw|fill|insert)\b/i,
  rearrange:
    /\b((re)?arrange|(re)?organi[sz]e|lay(out|\b.*\bout)|tidy|untangle|clean up|group|nest|move|position|put|place|align)\b/i,
};
const NEW_VIEW_PATTERN = /\b(a|new|another|separate) (\w+ )?(views?|diagrams?)\b/i;
const NEGATION_PATTERN = /\b(not|never|without|don['’]t)\b[^.,;!?]*/gi;

function hasUserContent(model: Model, view: View, messages: readonly ChatMessage[]): boolean {
  const agentNodeIds = new Set(
    getRequestBatches(messages).flatMap(
      ({ diff }) => diff?.nodes.filter(({ before }) => !before).map(({ id }) => id) ?? [],
    ),
  );
  return getViewNodes(model, view.id).some(({ id }) => !agentNodeIds.has(id));
}

function isChangeRequested(request: ChatMessage, view: View, change: ViewChange): boolean {
  const text = request.text.replace(NEGATION_PATTERN, '');
  const isViewNamed = getNameKey(text).includes(getNameKey(getViewDisplayName(view)));
  const isOpenViewMeant = request.focus?.viewId === view.id && !NEW_VIEW_PATTERN.test(text);
  return (isViewNamed || isOpenViewMeant) && REQUEST_PATTERNS[change].test(text);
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
  return isChangeRequested(request, view, change) || request.viewAnswers?.[view.id];
}
