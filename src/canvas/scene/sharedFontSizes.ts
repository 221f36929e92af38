import isDeepEqual from 'fast-deep-equal';

import type { HeatMap } from '../../analysis/heatMaps/heatMap';
import type { Size } from '../../geometry/bounds';
import { getWrappedSize, measureText } from '../../layout/labels/textMetrics';
import {
  CHARACTER_WIDTH,
  getFontSize,
  listFittingFontSizes,
  NODE_FONT_SIZE,
} from '../../model/appearance/fontSizes';
import { getChildNodes, getViewNodes } from '../../model/queries/queries';
import { appendToGroup } from '../../model/queries/references';
import type { Model, ViewNode } from '../../model/records';
import { getBoxesBesideGlyph, PADDING } from '../drawing/nodes/labelBoxes';
import { createNodeShape } from './nodeShape';
import { isContainerShape, isIconShape, type NodeShape } from './shapes';

/** A name that needs a smaller size than this shrinks further on its own. */
const MIN_SHARED_FONT_SIZE = 10;
/** This share of a group can shrink on its own, so that one long name does not shrink a large view. */
const MAX_OUTLIER_SHARE = 0.05;
/** A node this many font sizes high has room for two lines below its glyph. */
const MIN_TWO_LINE_HEIGHT_FACTOR = 4.5;
/** Leaves a margin for characters that are wider than CHARACTER_WIDTH. */
const TWO_LINE_LENGTH_FACTOR = 0.85;
const CENTERED = { align: 'center', verticalAlign: 'middle' } as const;

/** With more siblings than this, only a sample of about this size is measured. */
const MAX_SAMPLE_SIZE = 100;

interface ViewSource {
  model: Model;
  viewId: string;
  heatMap: HeatMap | undefined;
}

/** `fittingSize` is the largest size, up to `preferredSize`, at which a name fits its node. */
interface FontRequirement {
  preferredSize: number;
  fittingSize: number;
}

/** The shared size by preferred size. A preferred size at which all names fit has no entry. */
type SharedSizes = ReadonlyMap<number, number>;

function usesSharedFontSize(shape: NodeShape): boolean {
  if (shape.nodeType === 'note' || !shape.label) return false;
  return !isContainerShape(shape) && !isIconShape(shape);
}

/** True for most names, which then need no measuring: one line, or two that break at a space. */
function fitsByEstimate(label: string, { width, height }: Size, fontSize: number): boolean {
  const maxLength = (width - 2 * PADDING) / (fontSize * CHARACTER_WIDTH);
  if (label.length < maxLength) return true;
  if (height < MIN_TWO_LINE_HEIGHT_FACTOR * fontSize || label.includes('\n')) return false;
  const maxLineLength = maxLength * TWO_LINE_LENGTH_FACTOR;
  const breakIndex = label.lastIndexOf(' ', maxLineLength);
  return breakIndex > 0 && label.length - breakIndex - 1 <= maxLineLength;
}

function isFitting({ label, bounds }: NodeShape, fontSize: number): boolean {
  if (fitsByEstimate(label, bounds, fontSize)) return true;
  const text = measureText(label);
  return getBoxesBesideGlyph(bounds, CENTERED).some((box) => {
    const { width, height } = getWrappedSize(text, fontSize, box.width);
    return width <= box.width && height <= box.height;
  });
}

function getPreferredSize({ style }: NodeShape): number {
  return getFontSize(style?.font, NODE_FONT_SIZE);
}

function findFontRequirement(
  { model, heatMap }: ViewSource,
  node: ViewNode,
): FontRequirement | undefined {
  const shape = createNodeShape(model, node, heatMap);
  if (!usesSharedFontSize(shape)) return undefined;
  const preferredSize = getPreferredSize(shape);
  if (isFitting(shape, preferredSize)) return { preferredSize, fittingSize: preferredSize };
  const smallerSizes = listFittingFontSizes(preferredSize).filter(
    (fontSize) => fontSize < preferredSize && fontSize >= MIN_SHARED_FONT_SIZE,
  );
  const fittingSize = smallerSizes.find((fontSize) => isFitting(shape, fontSize));
  return { preferredSize, fittingSize: fittingSize ?? smallerSizes.at(-1) ?? preferredSize };
}

function listSiblings({ model, viewId }: ViewSource, parentId: string | undefined) {
  if (parentId !== undefined) return getChildNodes(model, parentId);
  return getViewNodes(model, viewId).filter((node) => node.parentId === undefined);
}

/** It depends on the records and not on their order, so that a view always looks the same. */
function selectSample(siblings: readonly ViewNode[]): readonly ViewNode[] {
  const stride = Math.ceil(siblings.length / MAX_SAMPLE_SIZE);
  return siblings.filter(({ zIndex }) => Math.floor(zIndex) % stride === 0);
}

/** Everything about a node that its siblings' size depends on. */
function describeMember(source: ViewSource, id: string) {
  const node = source.model.nodes.get(id);
  if (node?.viewId !== source.viewId) return undefined;
  return {
    parentId: node.parentId,
    zIndex: node.zIndex,
    requirement: findFontRequirement(source, node),
  };
}

/** Gives sibling elements with the same preferred font size one size, at which their names fit. */
export class SharedFontSizes {
  private readonly sizesByParentId = new Map<string | undefined, SharedSizes>();
  private readonly requirementsById = new Map<string, FontRequirement | undefined>();

  /** Undefined for a node that keeps its preferred size. */
  getSize(source: ViewSource, shape: NodeShape): number | undefined {
    const sizes =
      this.sizesByParentId.get(shape.parentId) ?? this.computeSizes(source, shape.parentId);
    return sizes.size > 0 && usesSharedFontSize(shape)
      ? sizes.get(getPreferredSize(shape))
      : undefined;
  }

  /** Returns the ids of all nodes whose size the change of `changedIds` can have changed. */
  applyChanges(previous: ViewSource, source: ViewSource, changedIds: readonly string[]): string[] {
    const parentIds = new Set<string | undefined>();
    for (const id of changedIds) {
      const before = describeMember(previous, id);
      const after = describeMember(source, id);
      if (isDeepEqual(before, after)) continue;
      this.requirementsById.delete(id);
      if (before) parentIds.add(before.parentId);
      if (after) parentIds.add(after.parentId);
    }
    return [...parentIds].flatMap((parentId) => {
      const sizes = this.sizesByParentId.get(parentId);
      if (!sizes || areSizesEqual(sizes, this.computeSizes(source, parentId))) return [];
      return listSiblings(source, parentId).map(({ id }) => id);
    });
  }

  private computeSizes(source: ViewSource, parentId: string | undefined): SharedSizes {
    const fittingSizesByPreferredSize = new Map<number, number[]>();
    for (const node of selectSample(listSiblings(source, parentId))) {
      if (!this.requirementsById.has(node.id))
        this.requirementsById.set(node.id, findFontRequirement(source, node));
      const requirement = this.requirementsById.get(node.id);
      if (requirement)
        appendToGroup(
          fittingSizesByPreferredSize,
          requirement.preferredSize,
          requirement.fittingSize,
        );
    }
    const sizes = new Map<number, number>();
    fittingSizesByPreferredSize.forEach((fittingSizes, preferredSize) => {
      const outlierCount = Math.floor(fittingSizes.length * MAX_OUTLIER_SHARE);
      const sharedSize = fittingSizes
        .filter((fontSize) => fontSize < preferredSize)
        .sort((first, second) => first - second)[outlierCount];
      if (sharedSize !== undefined) sizes.set(preferredSize, sharedSize);
    });
    this.sizesByParentId.set(parentId, sizes);
    return sizes;
  }
}

function areSizesEqual(first: SharedSizes, second: SharedSizes): boolean {
  return first.size === second.size && [...first].every(([key, size]) => second.get(key) === size);
}
