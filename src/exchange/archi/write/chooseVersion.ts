import type { Model, ViewNode } from '../../../model/records';
import { CURRENT_VERSION, getVersionRules, type VersionRules } from '../archiVersion';
import { isGroupShape } from '../codecs/nodeCodec';
import { encodeOpacity } from '../codecs/styleValues';
import { getNodeType, resolveStyle } from './encodeViewItem';

function isChangedOnOpening(model: Model, node: ViewNode, rules: VersionRules): boolean {
  const { textAlignment, fillColor, lineColor } = resolveStyle(model, node);
  const elementType = model.elements.get(node.elementId)?.type;
  const isCenteredGroup =
    textAlignment === 'center' && isGroupShape(getNodeType(node), elementType);
  const hasOwnLineOpacity = encodeOpacity(lineColor?.opacity) !== encodeOpacity(fillColor?.opacity);
  return (
    (rules.isGroupCenterLeft && isCenteredGroup) || (rules.isLineOpacityShared && hasOwnLineOpacity)
  );
}

/**
 * The version decides what some settings mean, so a newer one would rewrite untouched shapes. The
 * file's own is kept, unless it is a legacy one or Archi's upgrade of it would undo an edit.
 */
export function chooseVersion(model: Model): string {
  const version = model.canvas.archi?.settings?.version ?? CURRENT_VERSION;
  const rules = getVersionRules(version);
  if (rules.isLegacy) return CURRENT_VERSION;
  if (!rules.isGroupCenterLeft && !rules.isLineOpacityShared) return version;
  const isEditLost = [...model.nodes.values()].some((node) =>
    isChangedOnOpening(model, node, rules),
  );
  return isEditLost ? CURRENT_VERSION : version;
}
