import { deriveId } from '../../model/ids';
import type { SqlConnection } from '../../services/database';
import {
  readStoredRows,
  transformCardDiffs,
  transformChanges,
  transformStoredRows,
  type StoredChange,
} from './storedRecords';

const CONCEPT_TABLES = ['elements', 'relationships'] as const;

interface OldProperty {
  value: string;
  definitionId?: string;
  valueTranslations?: { others: unknown[] };
}

interface OldConcept {
  type: string;
  specializationId?: string;
  properties: OldProperty[];
}

interface StoredSpecialization {
  id: string;
  name: string;
  conceptType: string;
}

type OldDiff = Record<(typeof CONCEPT_TABLES)[number], StoredChange<OldConcept>[]>;

/** Archi's exchange export names a specialization in a property with this definition. */
function isSpecializationProperty({ definitionId, value, valueTranslations }: OldProperty) {
  return definitionId === 'specialization' && value !== '' && !valueTranslations?.others.length;
}

/**
 * Version 7 makes specializations of the properties that an import before version 3 kept for them.
 * No record changes its shape, so the saved versions stay as they were.
 */
export async function addSpecializations(connection: SqlConnection): Promise<void> {
  const storedRows = await readStoredRows<StoredSpecialization>(connection, 'specializations');
  const idsByKey = new Map(
    storedRows.map(({ canvasId, data }) => [
      `${canvasId} ${data.conceptType} ${data.name}`,
      data.id,
    ]),
  );
  const newRows: [canvasId: string, data: StoredSpecialization][] = [];

  function ensureSpecialization(canvasId: string, conceptType: string, name: string): string {
    const key = `${canvasId} ${conceptType} ${name}`;
    const existingId = idsByKey.get(key);
    if (existingId) return existingId;
    const id = deriveId('specialization', conceptType, name);
    idsByKey.set(key, id);
    newRows.push([canvasId, { id, name, conceptType }]);
    return id;
  }

  function specializeConcept(concept: OldConcept, canvasId: string): OldConcept | undefined {
    const property = concept.properties.find(isSpecializationProperty);
    if (!property || concept.specializationId) return undefined;
    return {
      ...concept,
      specializationId: ensureSpecialization(canvasId, concept.type, property.value),
      properties: concept.properties.filter((other) => other !== property),
    };
  }

  for (const table of CONCEPT_TABLES)
    await transformStoredRows(connection, table, specializeConcept);
  await transformCardDiffs<OldDiff>(connection, (diff, canvasId) => {
    const conceptChanges = CONCEPT_TABLES.map((table) => [
      table,
      transformChanges(diff[table], (concept) => specializeConcept(concept, canvasId) ?? concept),
    ]);
    return { ...diff, ...Object.fromEntries(conceptChanges) };
  });
  // A specialization that was renamed since its import already has the derived id.
  await connection.run(
    `INSERT OR IGNORE INTO specializations (canvas_id, id, data)
     SELECT value ->> 0, value -> 1 ->> 'id', value -> 1 FROM json_each(?)`,
    [JSON.stringify(newRows)],
  );
}
