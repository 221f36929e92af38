import type { Style } from '../../../model/appearance/style';
import { getStyleDefaults } from '../../../model/appearance/styleDefaults';
import type { Model, ViewConnection, ViewNode } from '../../../model/records';
import { getLocalName } from '../../xml/xmlNode';
import { encodeSettings, type ArchiSettings } from '../codecs/codec';
import { findNodeType, inferNodeType, REFERENCE_NODE, type ArchiNodeType } from '../nodeTypes';
import { LINKED_VIEW_FEATURE } from '../vocabulary';
import type { ArchiWriteContext } from './writeTag';

const RELATIONSHIP_CONNECTION_TYPE_NAME = 'archimate:Connection';

/** The type that the node was read with, unless an edit gave it what that type cannot hold. */
export function getNodeType(node: ViewNode): ArchiNodeType {
  const original = findNodeType(getLocalName(node.archi?.typeName ?? ''));
  const figure = node.style?.figure ?? 'symbol';
  const isOriginalFitting =
    original?.kind === node.kind &&
    original !== REFERENCE_NODE &&
    original.figures.includes(figure);
  return isOriginalFitting ? original : inferNodeType(node);
}

/** The node's style with Lintel's defaults, where Archi's can differ. */
export function resolveStyle(model: Model, node: ViewNode): Style {
  const { style = {} } = node;
  const isGrouping = model.elements.get(node.elementId)?.type === 'Grouping';
  if (style.figure && style.textAlignment && style.textPosition && !isGrouping) return style;

  const defaults = getStyleDefaults(model, node);
  const { hex, opacity = hex ? 100 : defaults.fillOpacity } = style.fillColor ?? {};
  return {
    ...style,
    figure: style.figure ?? defaults.figure,
    textAlignment: style.textAlignment ?? defaults.textAlignment,
    textPosition: style.textPosition ?? defaults.textPosition,
    fillColor: { hex, opacity },
  };
}

/** Archi labels an item with the name of what it shows. Any other label needs an expression. */
function applyCustomLabel(style: Style | undefined, label: string, name: string | undefined) {
  const isCustom = name !== undefined && label !== '' && label !== name;
  return isCustom && !style?.labelExpression ? { ...style, labelExpression: label } : style;
}

function addLink(
  settings: ArchiSettings,
  viewId: string | undefined,
  { formatId }: ArchiWriteContext,
) {
  return viewId ? { ...settings, [LINKED_VIEW_FEATURE]: formatId(viewId) } : settings;
}

export function encodeNode(node: ViewNode, context: ArchiWriteContext) {
  const { model, codecs } = context;
  const { label, description, referencedViewId } = node;
  const type = getNodeType(node);
  const element = model.elements.get(node.elementId);
  const isReference = type === REFERENCE_NODE;
  const shown = isReference ? model.views.get(referencedViewId) : element;
  const style = applyCustomLabel(resolveStyle(model, node), label, shown?.name);

  const codec = codecs.getNodeCodec(type, element?.type);
  const settings = encodeSettings(codec, { label, description, style }, node.archi);
  return {
    typeName: type.name,
    settings: isReference ? settings : addLink(settings, referencedViewId, context),
    referencedViewId: isReference ? referencedViewId : undefined,
  };
}

export function encodeConnection(connection: ViewConnection, context: ArchiWriteContext) {
  const { model, codecs, mismatchedConnectionIds } = context;
  const { id, label, description, referencedViewId, archi } = connection;
  const relationshipId = mismatchedConnectionIds.has(id) ? undefined : connection.relationshipId;
  const relationship = model.relationships.get(relationshipId);
  const style = applyCustomLabel(connection.style, label, relationship?.name);
  const codec = relationship ? codecs.relationshipConnection : codecs.line;
  const settings = encodeSettings(codec, { label, description, style }, archi);
  return {
    typeName: relationship ? RELATIONSHIP_CONNECTION_TYPE_NAME : archi?.typeName,
    relationshipId,
    settings: addLink(settings, referencedViewId, context),
  };
}
