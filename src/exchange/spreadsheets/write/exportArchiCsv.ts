import { strToU8, zipSync } from 'fflate';
import Papa from 'papaparse';

import type { Element, Model, Relationship } from '../../../model/records';
import { isJunctionType } from '../../../notation/elementTypes';
import { formatTypeName } from '../../schema/typeNames';
import { ARCHI_ESCAPE } from '../formulaEscapes';

type Concept = Element | Relationship;

const CONCEPT_HEADER = ['ID', 'Type', 'Name', 'Documentation'];

/** Without a byte order mark, as Archi writes by default. */
function encodeRows(rows: string[][]): Uint8Array {
  const escapedRows = rows.map((cells) => cells.map(ARCHI_ESCAPE.escapeCell));
  return strToU8(Papa.unparse(escapedRows, { quotes: true }));
}

function getTypeName(concept: Concept): string {
  if ('sourceId' in concept) return `${formatTypeName(concept.type)}Relationship`;
  return isJunctionType(concept.type) ? 'Junction' : concept.type;
}

/** The attribute that Archi writes as a row of the properties file. */
function getAttribute(concept: Concept): [key: string, value: string] | undefined {
  switch (concept.type) {
    case 'access':
      return ['Access_Type', formatTypeName(concept.accessType ?? 'access')];
    case 'influence':
      return concept.influenceModifier
        ? ['Influence_Strength', concept.influenceModifier]
        : undefined;
    case 'association':
      return ['Directed', String(concept.isDirected ?? false)];
    case 'AndJunction':
      return ['Junction_Type', 'And'];
    case 'OrJunction':
      return ['Junction_Type', 'Or'];
    default:
      return undefined;
  }
}

/** A ZIP of elements.csv, relations.csv and properties.csv. The format has no views or folders. */
export function exportArchiCsv(model: Model): Uint8Array {
  const { canvas } = model;
  const modelId = canvas.exchangeId ?? canvas.id;
  const elements = [...model.elements.values()];
  const relationships = [...model.relationships.values()];
  const listCells = (concept: Concept, endIds: string[] = []) => [
    concept.id,
    getTypeName(concept),
    concept.name,
    concept.description,
    ...endIds,
    model.specializations.get(concept.specializationId)?.name ?? '',
  ];
  const listPropertyRows = (concept: Concept) => {
    const attribute = getAttribute(concept);
    const rows = concept.properties.map(({ name, value }) => [concept.id, name, value]);
    return attribute ? [...rows, [concept.id, ...attribute]] : rows;
  };

  return zipSync({
    'elements.csv': encodeRows([
      [...CONCEPT_HEADER, 'Specialization'],
      [modelId, 'ArchimateModel', canvas.name, canvas.description, ''],
      ...elements.map((element) => listCells(element)),
    ]),
    'relations.csv': encodeRows([
      [...CONCEPT_HEADER, 'Source', 'Target', 'Specialization'],
      ...relationships.map((item) => listCells(item, [item.sourceId, item.targetId])),
    ]),
    'properties.csv': encodeRows([
      ['ID', 'Key', 'Value'],
      ...canvas.properties.map(({ name, value }) => [modelId, name, value]),
      ...[...elements, ...relationships].flatMap(listPropertyRows),
    ]),
  });
}
