import { findTableName } from './queries';
import { TABLE_NAMES, type Model } from '../records';
import { getReferenceIds } from './references';

/** The references whose target is missing from the model. A sound model has none. */
export function findDanglingReferences(model: Model): { recordId: string; missingId: string }[] {
  return TABLE_NAMES.flatMap((table) =>
    [...model[table].values()].flatMap((record) =>
      getReferenceIds(record)
        .filter((id) => !findTableName(model, id))
        .map((missingId) => ({ recordId: record.id, missingId })),
    ),
  );
}
