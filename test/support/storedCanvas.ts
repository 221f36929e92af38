import { getFirstView } from '../../src/model/queries/queries';
import type { Model } from '../../src/model/records';
import { loadCanvas } from '../../src/storage/canvasLoading';
import { saveCanvas, type CanvasHeader } from '../../src/storage/canvasRepository';
import { createDatabase, type Database } from '../../src/storage/database';
import type { Damage } from '../../src/storage/validation/damage';
import { openSqlJsConnection } from './sqlJsConnection';

export function createHeader(model: Model): CanvasHeader {
  return {
    id: model.canvas.id,
    name: model.canvas.name,
    elementCount: model.elements.size,
    activeViewId: getFirstView(model).id,
    isReading: false,
    createdAt: 1,
    updatedAt: 2,
  };
}

/** A new database that holds `model`. */
export async function storeModel(model: Model) {
  const connection = await openSqlJsConnection();
  const database = createDatabase(async () => connection);
  await saveCanvas(database, createHeader(model), model);
  return { connection, database };
}

export async function loadWithDamages(database: Database, canvasId: string) {
  const damages: Damage[] = [];
  const model = await loadCanvas(database, canvasId, (damage) => damages.push(damage));
  return { model, damages };
}
