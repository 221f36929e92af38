import { z } from 'zod';

import { getCenter, getUnionBounds } from '../../geometry/bounds';
import { findFreePosition } from '../../layout/placement';
import type { Command } from '../../model/commands/command';
import { NOTE_SIZE } from '../../model/defaults';
import { FILL_COLORS, INK_COLORS } from '../../model/appearance/fillColors';
import { buildAppearanceCommands } from '../../model/editing/appearanceEditing';
import { createId } from '../../model/ids';
import { getViewNodes } from '../../model/queries/queries';
import { formatCount } from '../../model/wording/wording';
import { quoteText } from '../modelText';
import { ELEMENT_REFERENCE, resolveNodes, resolveView, VIEW_REFERENCE } from './lookup';
import { createKeywordSchema, defineTool, ToolError } from './tool';

/** A note of the default size holds about this many characters, and grows in height for more. */
const CHARACTERS_PER_NOTE = 80;

type Palette = readonly { label: string; hex: string }[];

function createColorSchema(palette: Palette) {
  return createKeywordSchema([...palette.map(({ label }) => label.toLowerCase()), 'none']);
}

function findHex(palette: Palette, colorName: string): string | undefined {
  return palette.find(({ label }) => label.toLowerCase() === colorName)?.hex;
}

export const colorElementsTool = defineTool({
  label: 'Colour elements',
  description:
    'Sets the fill, outline or text of elements on one view. none restores the default colour.',
  isEditing: true,
  schema: z.object({
    elements: z.array(ELEMENT_REFERENCE),
    color: createColorSchema(FILL_COLORS).describe('The fill').optional(),
    lineColor: createColorSchema(INK_COLORS).optional(),
    textColor: createColorSchema(INK_COLORS).optional(),
    isBold: z.boolean().optional(),
    view: VIEW_REFERENCE.optional(),
  }),
  run({ elements, color, lineColor, textColor, isBold, view: viewReference }, { batch }) {
    const settings = {
      ...(color && { fillHex: findHex(FILL_COLORS, color) }),
      ...(lineColor && { lineHex: findHex(INK_COLORS, lineColor) }),
      ...(textColor && { textHex: findHex(INK_COLORS, textColor) }),
      ...(isBold !== undefined && { isBold }),
    };
    if (Object.keys(settings).length === 0) throw new ToolError('No colour or style was given.');
    const view = resolveView(batch, viewReference);
    batch.flushView(view.id);
    const nodeIds = elements
      .flatMap((reference) => resolveNodes(batch, reference, view))
      .map(({ id }) => id);
    batch.applyCommands(buildAppearanceCommands(batch.model, nodeIds, settings));
    const isFillHidden = color && view.colorPropertyName !== undefined;
    return `Restyled ${formatCount(nodeIds.length, 'element')}.${isFillHidden ? ' The view is coloured by a property, which hides the fill.' : ''}`;
  },
});

export const addNoteTool = defineTool({
  label: 'Add notes',
  description: 'Adds a short note to a view, joined by a line to the element it is about.',
  isEditing: true,
  schema: z.object({
    text: z.string().trim(),
    about: ELEMENT_REFERENCE.optional(),
    view: VIEW_REFERENCE.optional(),
  }),
  run({ text, about, view: viewReference }, { batch }) {
    const view = resolveView(batch, viewReference);
    const viewId = view.id;
    batch.flushView(viewId);
    const { model } = batch;
    const nodes = getViewNodes(model, viewId);
    if (nodes.some(({ kind, label }) => kind === 'note' && label === text))
      return 'That note is already on the view.';

    const [subject] = about ? resolveNodes(batch, about, view) : [];
    const { x = 0, y = 0, width = 0 } = getUnionBounds(nodes) ?? {};
    const near = subject ? getCenter(subject) : { x: x + width + NOTE_SIZE.width, y };
    const height = NOTE_SIZE.height * Math.ceil(text.length / CHARACTERS_PER_NOTE);
    const size = { ...NOTE_SIZE, height };
    const position = findFreePosition(model, viewId, size, near);
    const id = createId();
    const content = { kind: 'note' } as const;
    const commands: Command[] = [
      { type: 'createNode', id, viewId, content, position, size, fields: { label: text } },
    ];
    if (subject) {
      const ends = { sourceId: id, targetId: subject.id };
      commands.push({ type: 'createConnection', id: createId(), viewId, ...ends });
    }
    batch.applyCommands(commands);
    return `Added the note ${quoteText(text)}.`;
  },
});
