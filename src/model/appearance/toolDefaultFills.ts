import { getLayer, type ElementType } from '../../notation/elementTypes';
import { LAYERS, type Layer } from '../../notation/layers';

const TECHNOLOGY_FILLS = ['#c9e7b7', '#afffaf', '#cdffcc'];

/** As exported by today's Archi, and then by its older versions, Bizzdesign and Visual Paradigm. */
const FILLS_BY_LAYER: Partial<Record<Layer, readonly string[]>> = {
  strategy: ['#f5deaa'],
  business: ['#ffffb5', '#ffffaf', '#feff99'],
  application: ['#b5ffff', '#afffff', '#f0ffff'],
  technology: TECHNOLOGY_FILLS,
  physical: TECHNOLOGY_FILLS,
  motivation: ['#ccccff', '#ffccff'],
  implementation: ['#ffe0e0', '#e0ffe0'],
};

const FILLS_BY_TYPE: Partial<Record<ElementType, readonly string[]>> = {
  // Location was a business element in ArchiMate 2.
  Location: ['#edcfe2', '#fbb875', '#ffffb5'],
  Grouping: ['#ffffff'],
  AndJunction: ['#000000'],
  OrJunction: ['#000000'],
};

/** Archi's current default comes first. */
export function getToolDefaultFills(type: ElementType): readonly string[] {
  return FILLS_BY_TYPE[type] ?? FILLS_BY_LAYER[getLayer(type)] ?? [];
}

/** True when a modelling tool fills elements of `type` with `hex` unless its user picks a colour. */
export function isToolDefaultFill(hex: string | undefined, type: ElementType): boolean {
  return hex !== undefined && getToolDefaultFills(type).includes(hex);
}

/** The layer whose elements today's Archi fills with `hex` by default. */
export function findArchiFillLayer(hex: string): Layer | undefined {
  return LAYERS.find((layer) => FILLS_BY_LAYER[layer]?.[0] === hex);
}
