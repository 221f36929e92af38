import type { Style } from '../../../model/appearance/style';
import { getStyleDefaults } from '../../../model/appearance/styleDefaults';
import type { Model, ViewConnection, ViewNode } from '../../../model/records';
import { getLocalName } from '../../xml/xmlNode';
import { encodeSettings, type Settings } from '../codecs/codec';
import { LINE_CODEC, RELATIONSHIP_CONNECTION_CODEC } from '../codecs/connectionCodec';
import { createNodeCodec } from '../codecs/nodeCodec';
import { findNodeType, inferNodeType, REFERENCE_NODE, type NodeType } from '../nodeTypes';
import { LINKED_VIEW_FEATURE } from '../vocabulary';
import type { ArchiWriteContext } from './writeTag';

const RELATIONSHIP_CONNECTION_TYPE_NAME = 'archimate:Connection';

/** The type that the node was read with, unless an edit gave it what that type cannot hold. */
export function getNodeType(node: ViewNode): NodeType {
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

export function encodeNode(node: ViewNode, { model, rules, formatId }: ArchiWriteContext) {
  const { label, description, referencedViewId } = node;
  const type = getNodeType(node);
  const element = model.elements.get(node.elementId);
  const isReference = type === REFERENCE_NODE;
  const shown = isReference ? model.views.get(referencedViewId) : element;
  const style = applyCustomLabel(resolveStyle(model, node), label, shown?.name);

  const codec = createNodeCodec(type, element?.type, rules);
  const settings = encodeSettings(codec, { label, description, style }, node.archi);
  if (referencedViewId && !isReference) settings[LINKED_VIEW_FEATURE] = formatId(referencedViewId);
  return {
    typeName: type.name,
    settings,
    referencedViewId: isReference ? referencedViewId : undefined,
  };
}

export function encodeConnection(
  connection: ViewConnection,
  { model, formatId }: ArchiWriteContext,
): { typeName: string | undefined; settings: Settings } {
  const { label, description, referencedViewId, archi } = connection;
  const relationship = model.relationships.get(connection.relationshipId);
  const style = applyCustomLabel(connection.style, label, relationship?.name);
  const codec = relationship ? RELATIONSHIP_CONNECTION_CODEC : LINE_CODEC;
  const settings = encodeSettings(codec, { label, description, style }, archi);
  if (referencedViewId) settings[LINKED_VIEW_FEATURE] = formatId(referencedViewId);
  return { typeName: relationship ? RELATIONSHIP_CONNECTION_TYPE_NAME : archi?.typeName, settings };
}
