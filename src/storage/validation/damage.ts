import type { TableName } from '../../model/records';

/** One record that loading set aside or repaired. Its row in the database is left as it is. */
export interface Damage {
  kind:
    /** Set aside: the row is not a record of its table. */
    | 'unreadable'
    /** Set aside: the record cannot exist without one that is missing or set aside. */
    | 'orphaned'
    /** Repaired: optional fields with invalid values are left out. */
    | 'fieldsDropped'
    /** Repaired: its parent or its link is missing, or it was its own ancestor. */
    | 'detached'
    /** Repaired: a view or the canvas's details were unreadable, and blank ones stand in. */
    | 'replaced';
  table: TableName | 'canvas';
  /** Undefined when the record has none, or it cannot be read. */
  name?: string;
  /** Of a relationship or connection that is set aside: the name of an end that is sound. */
  endName?: string;
}

export type DamageListener = (damage: Damage) => void;

export const ignoreDamage: DamageListener = () => undefined;
