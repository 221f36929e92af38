import { z } from 'zod';

import { getCenter, getUnionBounds } from '../../geometry/bounds';
import { findFreePosition } from '../../layout/placement';
import type { Command } from '../../model/commands/command';
import { NOTE_SIZE } from '../../model/defaults';
import { FILL_COLORS } from '../../model/appearance/fillColors';
import { buildAppearanceCommands } from '../../model/editing/appearanceEditing';
import { createId } from '../../model/ids';
import { getViewNodes } from '../../model/queries/queries';
import type { ViewNode } from '../../model/records';
import { formatCount } from '../../model/wording/wording';
import { quoteText } from '../modelText';
import { ELEMENT_REFERENCE, resolveElement } from './lookup';
import { createKeywordSchema, defineTool, ToolError } from './tool';
import type { Workspace } from './workspace';

const HEX_BY_COLOR_NAME = new Map(FILL_COLORS.map(({ label, hex }) => [label.toLowerCase(), hex]));

/** A note of the default size holds about this many characters, and grows in height for more. */
const CHARACTERS_PER_NOTE = 80;

function resolveNodes(workspace: Workspace, reference: string): ViewNode[] {
  const nodes = workspace.findNodes(resolveElement(workspace.model, reference).id);
  if (nodes.length === 0)
    throw new ToolError(`${quoteText(reference)} is not on the current view.`);
  return nodes;
}

export const colorElementsTool = defineTool({
  label: 'Colour elements',
  description: 'Fills elements on the current view with a colour. none restores the layer colour.',
  isEditing: true,
  schema: z.object({
    elements: z.array(ELEMENT_REFERENCE),
    color: createKeywordSchema([...HEX_BY_COLOR_NAME.keys(), 'none']),
  }),
  run({ elements, color }, { workspace }) {
    workspace.flushPlacements();
    const nodes = elements.flatMap((reference) => resolveNodes(workspace, reference));
    const hex = HEX_BY_COLOR_NAME.get(color);
    const nodeIds = nodes.map(({ id }) => id);
    workspace.applyCommands(buildAppearanceCommands(workspace.model, nodeIds, { fillHex: hex }));
    return `Coloured ${formatCount(nodes.length, 'element')} ${color}.`;
  },
});

export const addNoteTool = defineTool({
  label: 'Add notes',
  description:
    'Adds a short note to the current view, joined by a line to the element it is about.',
  isEditing: true,
  schema: z.object({
    text: z.string().trim(),
    about: ELEMENT_REFERENCE.optional(),
  }),
  run({ text, about }, { workspace }) {
    workspace.flushPlacements();
    const { model, viewId } = workspace;
    const nodes = getViewNodes(model, viewId);
    if (nodes.some(({ kind, label }) => kind === 'note' && label === text))
      return 'That note is already on the view.';

    const [subject] = about ? resolveNodes(workspace, about) : [];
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
    workspace.applyCommands(commands);
    return `Added the note ${quoteText(text)}.`;
  },
});
