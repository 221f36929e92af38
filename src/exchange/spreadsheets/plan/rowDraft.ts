import { applyCommand } from '../../../model/commands/applyCommands';
import type { Command } from '../../../model/commands/command';
import { createDraft, hasRecord, type Draft } from '../../../model/commands/draft';
import { findElementsByName, getNameKey } from '../../../model/identity';
import type { Tier } from '../../../model/limits';
import { getElementDisplayName } from '../../../model/queries/queries';
import { appendToGroup } from '../../../model/queries/references';
import type { Element, Model, Relationship } from '../../../model/records';
import type { ElementType } from '../../../notation/elementTypes';
import { RowFaultError, type RowResult } from './rowOutcome';
import { compareWithRow, type ParsedRow } from './rowValues';

/** The model as the rows planned so far leave it, and the commands that get it there. */
export class RowDraft {
  readonly commands: Command[] = [];
  readonly draft: Draft;
  /**
   * The elements that rows named, by name key, split by whether the sheet lists their id. A draft
   * scans its pending records for each name, which would make an import quadratic.
   */
  private readonly listedIdsByKey = new Map<string, string[]>();
  private readonly unlistedIdsByKey = new Map<string, string[]>();
  private readonly renamedIds = new Set<string>();
  /** The ids of the records that rows matched by name, by the unknown id in those rows. */
  private readonly aliases = new Map<string, string>();
  private readonly rowsByRecordId = new Map<string, ParsedRow[]>();

  /** `listedIds` are the ids in the sheet. */
  constructor(
    private readonly model: Model,
    private readonly listedIds: ReadonlySet<string>,
    tier: Tier,
  ) {
    this.draft = createDraft(model, tier);
  }

  /** Applies all commands, or throws a RowFaultError. All but the last must be `createElement`. */
  execute(commands: readonly Command[]): void {
    const addedIds: string[] = [];
    for (const command of commands) {
      const rejection = applyCommand(this.draft, command);
      if (rejection) {
        for (const id of addedIds) this.draft.elements.removeRecord(id);
        throw new RowFaultError({ code: 'rejected', rejection });
      }
      if (command.type === 'createElement') addedIds.push(command.id);
    }
    for (const command of commands) {
      this.commands.push(command);
      if (command.type !== 'createElement' && command.type !== 'updateElement') continue;
      if (command.fields?.name === undefined) continue;
      this.renamedIds.add(command.id);
      const idsByKey = this.listedIds.has(command.id) ? this.listedIdsByKey : this.unlistedIdsByKey;
      appendToGroup(idsByKey, getNameKey(command.fields.name), command.id);
    }
  }

  findConcept(rowId: string): Element | Relationship | undefined {
    if (rowId === '') return undefined;
    const id = this.aliases.get(rowId) ?? rowId;
    return this.draft.elements.get(id) ?? this.draft.relationships.get(id);
  }

  /** The row's id for a new record, as other imports keep a file's ids. */
  getNewId({ id }: ParsedRow): string | undefined {
    if (id === '') return undefined;
    if (hasRecord(this.draft, id) || id === this.model.canvas.id)
      throw new RowFaultError({ code: 'foreignId', text: id });
    return id;
  }

  /** The only element with `name`, of any type unless one is given. Throws when there are several. */
  findElement(
    name: string,
    type: ElementType | undefined,
    { excludesListed = false } = {},
  ): Element | undefined {
    const key = getNameKey(name);
    const matches = findElementsByName(this.model, name)
      .map(({ id }) => id)
      .filter((id) => !this.renamedIds.has(id) && !(excludesListed && this.listedIds.has(id)))
      .concat(this.unlistedIdsByKey.get(key) ?? [])
      .concat(excludesListed ? [] : (this.listedIdsByKey.get(key) ?? []))
      .flatMap((id) => this.draft.elements.get(id) ?? [])
      .filter((element) => !type || element.type === type);
    if (matches.length > 1)
      throw new RowFaultError({ code: 'ambiguousName', text: name, elementCount: matches.length });
    return matches[0];
  }

  /** Records that `row` is about the record `id`. */
  claimRecord(id: string, row: ParsedRow): void {
    if (row.id !== '') this.aliases.set(row.id, id);
    appendToGroup(this.rowsByRecordId, id, row);
  }

  /** If the later of two rows won, every import of the sheet would change the record twice. */
  private checkEarlierRows(id: string, row: ParsedRow, changedLabels: readonly string[]): void {
    for (const label of changedLabels) {
      const earlier = this.rowsByRecordId
        .get(id)
        ?.find(({ name, values }) =>
          label === 'Name' && row.name ? name : values.some((value) => value.label === label),
        );
      if (earlier)
        throw new RowFaultError({ code: 'conflictingRow', rowNumber: earlier.number, label });
    }
  }

  updateRecord(record: Element | Relationship, row: ParsedRow): RowResult {
    const { id, type } = record;
    // A table shows and exports an unnamed element under its type's label.
    const name = 'sourceId' in record ? record.name : getElementDisplayName(record);
    const { fields, changes } = compareWithRow({ ...record, name }, row);
    this.checkEarlierRows(
      id,
      row,
      changes.map(({ label }) => label),
    );
    if (changes.length > 0)
      this.execute([
        { type: 'sourceId' in record ? 'updateRelationship' : 'updateElement', id, fields },
      ]);
    this.claimRecord(id, row);
    const result = { status: changes.length > 0 ? 'changed' : 'unchanged', type, changes } as const;
    return 'sourceId' in record || fields.name !== undefined ? result : { ...result, title: name };
  }
}
