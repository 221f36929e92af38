import type { ActionId } from './actionTable';

/** Sections of actions. A divider separates the sections that have an available action. */
export type ActionList = readonly (readonly ActionId[])[];

export const EDITING_TOOLBAR: ActionList = [
  ['undo', 'redo'],
  ['sketch', 'snap', 'layout'],
  ['find', 'save', 'share'],
  ['read', 'voice'],
];

export const READING_TOOLBAR: ActionList = [['browse', 'find', 'present', 'share']];

/** The buttons that show their title in the selection menu, and in a wide window's toolbar. */
export const TITLED_ACTION_IDS: readonly ActionId[] = [
  'importRows',
  'exportTable',
  'browse',
  'present',
  'group',
  'snap',
  'layout',
  'read',
  'voice',
  'saveTable',
];

export const PHONE_EDITING_TOOLBAR: ActionList = [['undo', 'redo', 'read']];

export const PHONE_READING_TOOLBAR: ActionList = [['find', 'edit']];

export const PHONE_EDITING_MENU: ActionList = [
  ['browse', 'checks', 'find', 'zoomToFit'],
  ['sketch', 'snap', 'layout', 'voice', 'chat'],
  ['save', 'share'],
];

export const PHONE_READING_MENU: ActionList = [['checks', 'chat', 'share']];

/** A sheet hides the reading footer, whose actions are then in the menu. */
export const PHONE_READING_MENU_WITH_SHEET: ActionList = [
  ['browse', 'present', 'zoomToFit'],
  ...PHONE_READING_MENU,
];

export const TABLE_EDITING_TOOLBAR: ActionList = [
  ['undo', 'redo'],
  ['browse', 'saveTable'],
  ['importRows', 'exportTable'],
];

export const TABLE_READING_TOOLBAR: ActionList = [['browse', 'exportTable']];

export const PHONE_TABLE_TOOLBAR: ActionList = [['undo', 'redo', 'edit']];

export const PHONE_TABLE_MENU: ActionList = [
  ['browse', 'saveTable', 'renameTable'],
  ['importRows', 'exportTable'],
  ['chat'],
];

export const TITLE_MENU: ActionList = [
  ['renameTable', 'renameCanvas', 'canvasDetails', 'viewDetails'],
  ['versions', 'updateFromFile', 'importRows'],
  ['checks', 'baselineAndTarget'],
  ['commandBar', 'notationGuide'],
];

/** The command bar lists these first, and then every other action. */
export const COMMAND_BAR_SUGGESTIONS: readonly ActionId[] = [
  'edit',
  'find',
  'browse',
  'layout',
  'checks',
  'present',
  'share',
  'shortcuts',
];

/** The command bar also finds the items of these menus. Those of others are named after records. */
export const COMMAND_BAR_MENUS: readonly ActionId[] = [
  'layout',
  'arrange',
  'share',
  'picture',
  'print',
];

/**
 * What the keys and the command bar offer in a saved version. It is open under its canvas's id, so
 * the chat, an export or a save would act on the canvas of today.
 */
export const VERSION_ACTION_IDS: readonly ActionId[] = [
  'commandBar',
  'shortcuts',
  'cancel',
  'find',
  'browse',
  'details',
  'impact',
  'present',
  'copy',
  'selectAll',
  'selectNext',
  'selectPrevious',
  'zoomIn',
  'zoomOut',
  'zoomToFit',
  'nextListedView',
  'previousListedView',
  'nextView',
  'previousView',
];

export const SELECTION_TOOLBAR: ActionList = [
  ['details', 'impact', 'rename', 'reverse', 'group', 'arrange', 'duplicate', 'delete'],
];

export const SELECTION_MENU: ActionList = [
  [
    'editDescription',
    'changeRelationshipType',
    'removeJoints',
    'connect',
    'addRelated',
    'mergeElements',
  ],
  ['cut', 'copy', 'selectMore', 'selectAll'],
  ['styleAndOrder', 'removeFromView'],
];
