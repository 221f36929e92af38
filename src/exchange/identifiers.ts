import { TABLE_NAMES, type Model } from '../model/records';

/** The letters of the common scripts that every edition of XML 1.0 accepts in a name. */
const LETTERS =
  'A-Za-zÀ-ÖØ-öø-ıĴ-ľŁ-ňŊ-žΑ-ΡΣ-ώЁ-ЌЎ-яё-ќ\\u3041-\\u3094\\u30A1-\\u30FA\\u4E00-\\u9FA5\\uAC00-\\uD7A3';
const XML_ID_PATTERN = new RegExp(`^[${LETTERS}_][${LETTERS}0-9_.-]*$`);
const NON_ID_CHARACTERS = new RegExp(`[^${LETTERS}0-9_.-]`, 'g');

export function isValidExchangeId(id: string): boolean {
  return XML_ID_PATTERN.test(id);
}

/** xs:ID values have no spaces or colons, and cannot start with a digit, which 10 of 16 UUIDs do. */
export function formatExchangeId(id: string): string {
  const name = id.replace(NON_ID_CHARACTERS, '_');
  return isValidExchangeId(name) ? name : `id-${name}`;
}

/** The id of the model in its file, and those of its records. */
export function listModelIds(model: Model): (string | undefined)[] {
  return [model.canvas.exchangeId, ...TABLE_NAMES.flatMap((table) => [...model[table].keys()])];
}

/** Hands out distinct ids. The same sequence of calls always gives the same ids. */
export interface IdAllocator {
  /** Returns `id` itself the first time, and a numbered variant of it afterwards. */
  claimId(id: string): string;
  /** Returns `stem`, or a numbered variant of it, that no later `claimId` call will ask for. */
  generateUniqueId(stem: string): string;
  /** True for an id that has been claimed or is reserved. */
  isIdKnown(id: string): boolean;
}

/** `listReservedIds` lists every id that may be claimed. It runs at most once, on first need. */
export function createIdAllocator(
  listReservedIds: () => Iterable<string | undefined>,
): IdAllocator {
  const usedIds = new Set<string>();
  const lastSuffixes = new Map<string, number>();
  let reservedIds: Set<string | undefined> | undefined;

  function isIdKnown(id: string): boolean {
    return usedIds.has(id) || (reservedIds ??= new Set(listReservedIds())).has(id);
  }

  function generateUniqueId(stem: string): string {
    let id = stem;
    while (isIdKnown(id)) {
      const suffix = (lastSuffixes.get(stem) ?? 1) + 1;
      lastSuffixes.set(stem, suffix);
      id = `${stem}-${suffix}`;
    }
    usedIds.add(id);
    return id;
  }

  function claimId(id: string): string {
    if (usedIds.has(id)) return generateUniqueId(id);
    usedIds.add(id);
    return id;
  }

  return { claimId, generateUniqueId, isIdKnown };
}
