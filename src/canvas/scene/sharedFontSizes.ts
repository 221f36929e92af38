import { getWrappedSize, measureText } from '../../layout/labels/textMetrics';
import {
  CHARACTER_WIDTH,
  getFontSize,
  listFittingFontSizes,
  NODE_FONT_SIZE,
} from '../../model/appearance/fontSizes';
import { getBoxesBesideGlyph, PADDING } from '../drawing/nodes/labelBoxes';
import { isContainerShape, isIconShape, type NodeShape, type Shape } from './shapes';

/** A name that needs a smaller size than this shrinks further on its own. */
const MIN_SHARED_FONT_SIZE = 10;
/** This share of a group can shrink on its own, so that one long name does not shrink a large view. */
const MAX_OUTLIER_SHARE = 0.05;
const CENTERED = { align: 'center', verticalAlign: 'middle' } as const;

/** The childless elements that have the same parent and the same preferred font size. */
interface FontGroup {
  /** From the preferred size down, each with the members that need it. */
  sizes: { fontSize: number; memberIds: Set<string> }[];
  /** Undefined while it is the preferred size. */
  sharedSize: number | undefined;
}

function sharesFontSize(shape: Shape): shape is NodeShape {
  if (shape.kind !== 'node' || shape.nodeType === 'note' || !shape.label) return false;
  return !isContainerShape(shape) && !isIconShape(shape);
}

function isFitting({ label, bounds }: NodeShape, fontSize: number): boolean {
  // Most names fit on one line, which is cheap to tell.
  if (label.length * fontSize * CHARACTER_WIDTH < bounds.width - 2 * PADDING) return true;
  const text = measureText(label);
  return getBoxesBesideGlyph(bounds, CENTERED).some((box) => {
    const { width, height } = getWrappedSize(text, fontSize, box.width);
    return width <= box.width && height <= box.height;
  });
}

function createGroup(preferredSize: number): FontGroup {
  const sizes = listFittingFontSizes(preferredSize)
    .filter((fontSize, index) => index === 0 || fontSize >= MIN_SHARED_FONT_SIZE)
    .map((fontSize) => ({ fontSize, memberIds: new Set<string>() }));
  return { sizes, sharedSize: undefined };
}

function findSharedSize({ sizes }: FontGroup): number | undefined {
  const memberCount = sizes.reduce((sum, { memberIds }) => sum + memberIds.size, 0);
  let outlierCount = 0;
  for (const { fontSize, memberIds } of sizes.slice(1).reverse()) {
    outlierCount += memberIds.size;
    if (outlierCount > memberCount * MAX_OUTLIER_SHARE) return fontSize;
  }
  return undefined;
}

/** Gives sibling elements one font size, at which their names fit. */
export class SharedFontSizes {
  private readonly groupsByKey = new Map<string, FontGroup>();
  private readonly groupsByMemberId = new Map<string, FontGroup>();

  /** Undefined for a node that keeps its preferred size. */
  getSize(id: string): number | undefined {
    return this.groupsByMemberId.get(id)?.sharedSize;
  }

  /** Takes the shapes of `changedIds` from `shapes`, and returns the members of the groups that changed size. */
  update(shapes: ReadonlyMap<string, Shape>, changedIds: readonly string[]): string[] {
    const changedGroups = new Set<FontGroup | undefined>();
    for (const id of changedIds) {
      const shape = shapes.get(id);
      changedGroups.add(this.removeMember(id));
      if (shape && sharesFontSize(shape)) changedGroups.add(this.addMember(shape));
    }
    return [...changedGroups].flatMap((group) => {
      if (!group || findSharedSize(group) === group.sharedSize) return [];
      group.sharedSize = findSharedSize(group);
      return group.sizes.flatMap(({ memberIds }) => [...memberIds]);
    });
  }

  private removeMember(id: string): FontGroup | undefined {
    const group = this.groupsByMemberId.get(id);
    group?.sizes.forEach(({ memberIds }) => memberIds.delete(id));
    this.groupsByMemberId.delete(id);
    return group;
  }

  private addMember(shape: NodeShape): FontGroup {
    const preferredSize = getFontSize(shape.style?.font, NODE_FONT_SIZE);
    const key = `${shape.parentId} ${preferredSize}`;
    const group = this.groupsByKey.get(key) ?? createGroup(preferredSize);
    const size = group.sizes.find(({ fontSize }) => isFitting(shape, fontSize));
    (size ?? group.sizes.at(-1))?.memberIds.add(shape.id);
    this.groupsByKey.set(key, group);
    this.groupsByMemberId.set(shape.id, group);
    return group;
  }
}
