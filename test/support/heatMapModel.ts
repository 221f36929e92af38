import type { Command } from '../../src/model/commands/command';
import { getFirstView } from '../../src/model/queries/queries';
import { applyOrThrow, buildModelOfSize } from './modelBuilder';

/** Sets the Status of "Element 1" for index 0, and so on. */
export function buildStatusCommand(value: string, index: number): Command {
  const properties = [{ name: 'Status', value }];
  return { type: 'updateElement', id: `Element ${index + 1}`, fields: { properties } };
}

/** One element per value, on a view that is coloured by Status. */
export function buildColoredModel(values: readonly string[]) {
  const model = buildModelOfSize(values.length);
  return applyOrThrow(model, [
    ...values.map(buildStatusCommand),
    { type: 'updateView', id: getFirstView(model).id, fields: { colorPropertyName: 'Status' } },
  ]);
}
