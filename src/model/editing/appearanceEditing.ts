import isDeepEqual from 'fast-deep-equal';

import {
  FIGURES_BY_KIND,
  getDefaultSettings,
  getItemKind,
  readSettings,
  SETTING_NAMES_BY_KIND,
  writeSetting,
  type AppearanceSettings,
  type ItemKind,
  type SettingName,
} from '../appearance/appearanceSettings';
import { hasOwnElementLabel } from '../appearance/labels/itemLabels';
import type { LegendOptions, Style } from '../appearance/style';
import type { Command } from '../commands/command';
import type { Model } from '../records';

/** What the Appearance section shows for a selection. */
export interface SharedAppearance {
  kinds: ReadonlySet<ItemKind>;
  /** The settings that at least one item has. */
  settingNames: ReadonlySet<SettingName>;
  /** The settings in which the items that have them differ. */
  mixedNames: ReadonlySet<SettingName>;
  /** The value of each other setting, with its default applied. */
  values: AppearanceSettings;
}

/** These decide what a label says, and so are not part of an item's style. */
const CONTENT_SETTING_NAMES: readonly SettingName[] = ['labelExpression', 'isLabelHidden'];

function getStyle(model: Model, itemId: string): Style | undefined {
  return (model.nodes.get(itemId) ?? model.connections.get(itemId))?.style;
}

function getSettingNames(kind: ItemKind | undefined): readonly SettingName[] {
  return kind ? SETTING_NAMES_BY_KIND[kind] : [];
}

function getStyleSettingNames(model: Model, itemId: string): SettingName[] {
  return getSettingNames(getItemKind(model, itemId)).filter(
    (name) => !CONTENT_SETTING_NAMES.includes(name),
  );
}

function pickSettings(
  settings: AppearanceSettings,
  names: readonly SettingName[],
): AppearanceSettings {
  return Object.fromEntries(names.map((name) => [name, settings[name]]));
}

function applyChange(model: Model, itemId: string, change: AppearanceSettings): Style | undefined {
  const kind = getItemKind(model, itemId);
  const style = getStyle(model, itemId);
  const current = readSettings(style);
  const isFigureAllowed =
    !change.figure || (kind && FIGURES_BY_KIND[kind]?.includes(change.figure));
  return getSettingNames(kind)
    .filter((name) => name in change && change[name] !== current[name])
    .filter((name) => name !== 'figure' || isFigureAllowed)
    .reduce((changed, name) => writeSetting(changed, name, change), style);
}

/**
 * Applies each setting that `change` has as a key to those of the nodes and connections `itemIds`
 * that can have it, and keeps the rest of their style. The value undefined restores the default.
 */
export function buildAppearanceCommands(
  model: Model,
  itemIds: readonly string[],
  change: AppearanceSettings,
): Command[] {
  return itemIds.flatMap((id): Command[] => {
    const style = applyChange(model, id, change);
    // An element node's imported label would hide the name that the user has just chosen to show.
    if ('labelExpression' in change && hasOwnElementLabel(model, id))
      return [{ type: 'updateViewItem', id, fields: { style, label: '' } }];
    return isDeepEqual(style, getStyle(model, id))
      ? []
      : [{ type: 'updateViewItem', id, fields: { style } }];
  });
}

/** The change that gives other items this item's style. It leaves what their labels say. */
export function copyItemStyle(model: Model, itemId: string): AppearanceSettings {
  return pickSettings(readSettings(getStyle(model, itemId)), getStyleSettingNames(model, itemId));
}

export function buildResetStyleCommands(model: Model, itemIds: readonly string[]): Command[] {
  return itemIds.flatMap((id) =>
    buildAppearanceCommands(model, [id], pickSettings({}, getStyleSettingNames(model, id))),
  );
}

export function buildLegendCommands(
  model: Model,
  nodeIds: readonly string[],
  change: Partial<LegendOptions>,
): Command[] {
  return nodeIds.flatMap((id): Command[] => {
    const style = getStyle(model, id);
    if (!style?.legend) return [];
    return [
      {
        type: 'updateViewItem',
        id,
        fields: { style: { ...style, legend: { ...style.legend, ...change } } },
      },
    ];
  });
}

export function getSharedAppearance(model: Model, itemIds: readonly string[]): SharedAppearance {
  const kinds = new Set<ItemKind>();
  const values = new Map<SettingName, unknown>();
  const mixedNames = new Set<SettingName>();
  for (const id of itemIds) {
    const kind = getItemKind(model, id);
    if (kind) kinds.add(kind);
    const stated = readSettings(getStyle(model, id));
    const defaults = getDefaultSettings(model, id);
    for (const name of getSettingNames(kind)) {
      const value = stated[name] ?? defaults[name];
      if (values.has(name) && values.get(name) !== value) mixedNames.add(name);
      values.set(name, value);
    }
  }
  const sharedEntries = [...values].filter(([name]) => !mixedNames.has(name));
  return {
    kinds,
    settingNames: new Set(values.keys()),
    mixedNames,
    values: Object.fromEntries(sharedEntries),
  };
}
