import { ELEMENT_DEFINITIONS, type ElementType } from '../notation/elementTypes';

export type Tier = 'free' | 'pro';

export const FREE_MAX_CANVAS_COUNT = 2;
export const FREE_MAX_ELEMENT_COUNT = 25;

export const MAX_CANVAS_NAME_LENGTH = 80;
export const MAX_NAME_LENGTH = 120;
export const MAX_DESCRIPTION_LENGTH = 4000;

/** Keeps an export within the import limit on depth. */
export const MAX_FOLDER_DEPTH = 20;

export function isElementTypeLocked(type: ElementType, tier: Tier): boolean {
  return tier === 'free' && !ELEMENT_DEFINITIONS[type].isCore;
}
