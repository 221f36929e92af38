import { CONFIRM_SHORTCUT } from '../../stores/keyboard/shortcut';
import type { ActionId } from '../editor/actions/actionTable';
import { COMMAND_LABEL, getKeyLabels } from './keyLabels';

/** An action's keys come from the action table. Its title does too, unless the row has one. */
export type ShortcutRow =
  { id: ActionId; title?: string } | { title: string; labels: readonly string[] };

const ARROW_LABELS = ['←', '↑', '↓', '→'];

export const SHORTCUT_SECTIONS: readonly { title: string; rows: readonly ShortcutRow[] }[] = [
  {
    title: 'General',
    rows: [
      { id: 'commandBar' },
      { id: 'find' },
      { id: 'browse' },
      { id: 'details' },
      { id: 'read' },
      { id: 'edit' },
      { id: 'save' },
      { id: 'cancel' },
      { title: 'Choose in a menu', labels: ['↑', '↓', 'Return'] },
      { title: 'Confirm a question', labels: getKeyLabels(CONFIRM_SHORTCUT) },
      { id: 'shortcuts' },
    ],
  },
  {
    title: 'Editing',
    rows: [
      { id: 'undo' },
      { id: 'redo' },
      { id: 'cut' },
      { id: 'copy' },
      { id: 'paste' },
      { id: 'duplicate' },
      { id: 'delete' },
      { id: 'rename', title: 'Rename' },
      { title: 'Nudge', labels: ARROW_LABELS },
      { title: 'Nudge five steps', labels: ['Shift', ...ARROW_LABELS] },
    ],
  },
  {
    title: 'Selecting',
    rows: [
      { id: 'selectAll' },
      { id: 'selectNext' },
      { id: 'selectPrevious' },
      { title: 'Add to or remove from the selection', labels: ['Shift', 'Tap'] },
    ],
  },
  {
    title: 'Moving around',
    rows: [
      { id: 'zoomIn' },
      { id: 'zoomOut' },
      { id: 'zoomToFit' },
      { title: 'Pan', labels: ['Scroll'] },
      { title: 'Zoom at the pointer', labels: [COMMAND_LABEL, 'Scroll'] },
      { id: 'nextListedView' },
      { id: 'previousListedView' },
      { id: 'previousView', title: 'Back to the view you came from' },
      { id: 'nextView', title: 'Forward again' },
    ],
  },
  {
    title: 'Presenting',
    rows: [
      { title: 'Next view', labels: ['→'] },
      { title: 'Previous view', labels: ['←'] },
      { title: 'End presentation', labels: ['Esc'] },
    ],
  },
];
