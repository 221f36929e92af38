import type { Point, Size } from '../../geometry/bounds';
import type {
  ArchiExtras,
  OpaqueXmlNode,
  OrganizationItem,
  Property,
  Translations,
} from '../../model/records';
import {
  arrayOf,
  dictionaryOf,
  isNumber,
  isString,
  objectOf,
  optional,
  type Validator,
} from './validator';

export const isPoint = objectOf<Point>({ x: isNumber, y: isNumber });

const isTranslations = objectOf<Translations>({
  language: optional(isString),
  index: isNumber,
  others: arrayOf(
    objectOf<Translations['others'][number]>({ language: optional(isString), text: isString }),
  ),
});

export const isPropertyList = arrayOf(
  objectOf<Property>({
    name: isString,
    value: isString,
    definitionId: optional(isString),
    valueTranslations: optional(isTranslations),
  }),
);

const DOCUMENTED_SHAPE = {
  description: isString,
  descriptionTranslations: optional(isTranslations),
};

export const NAMED_SHAPE = {
  ...DOCUMENTED_SHAPE,
  id: isString,
  name: isString,
  nameTranslations: optional(isTranslations),
};

export const LABELED_SHAPE = {
  ...DOCUMENTED_SHAPE,
  label: isString,
  labelTranslations: optional(isTranslations),
};

export const isOrganizationItem: Validator<OrganizationItem> = objectOf<OrganizationItem>({
  ...LABELED_SHAPE,
  id: optional(isString),
  recordId: optional(isString),
  children: arrayOf((child): child is OrganizationItem => isOrganizationItem(child)),
});

export const isXmlNode: Validator<OpaqueXmlNode> = objectOf<OpaqueXmlNode>({
  name: isString,
  attributes: dictionaryOf(isString),
  children: arrayOf(
    (child): child is OpaqueXmlNode | string => isString(child) || isXmlNode(child),
  ),
});

export const isArchiExtras = objectOf<ArchiExtras>({
  typeName: optional(isString),
  generatedChecksum: optional(isNumber),
  settings: optional(
    dictionaryOf((value): value is string | null => value === null || isString(value)),
  ),
  children: optional(arrayOf(isXmlNode)),
  implicitSize: optional(
    objectOf<Partial<Size>>({ width: optional(isNumber), height: optional(isNumber) }),
  ),
  bendpoints: optional(
    arrayOf(
      (value): value is readonly [number, number, number, number] =>
        Array.isArray(value) && value.length === 4 && value.every(isNumber),
    ),
  ),
});
