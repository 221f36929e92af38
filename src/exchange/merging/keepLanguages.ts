import {
  mapTables,
  TABLE_NAMES,
  type Model,
  type ModelRecord,
  type Property,
  type TableName,
  type Tables,
  type Translations,
} from '../../model/records';

const TEXT_KEYS = [
  { textKey: 'name', key: 'nameTranslations' },
  { textKey: 'description', key: 'descriptionTranslations' },
  { textKey: 'label', key: 'labelTranslations' },
] as const;

type TextKeys = (typeof TEXT_KEYS)[number];

type Texts = { id: string; properties?: readonly Property[] } & Partial<
  Record<TextKeys['textKey'], string> & Record<TextKeys['key'], Translations>
>;

function hasTranslations(record: Texts, isMatch: (translations?: Translations) => boolean) {
  return (
    isMatch(record.nameTranslations) ||
    isMatch(record.descriptionTranslations) ||
    isMatch(record.labelTranslations) ||
    !!record.properties?.some(({ valueTranslations }) => isMatch(valueTranslations))
  );
}

function hasOtherLanguages(translations?: Translations): boolean {
  return translations !== undefined && translations.others.length > 0;
}

function hasAnyTranslations(model: Model, isMatch: (translations?: Translations) => boolean) {
  return [[model.canvas], ...TABLE_NAMES.map((table) => [...model[table].values()])].some(
    (records: Texts[]) => records.some((record) => hasTranslations(record, isMatch)),
  );
}

/** The file's own language tag counts only on a text that the file changed. */
function chooseTranslations(isSameText: boolean, own?: Translations, earlier?: Translations) {
  return isSameText || hasOtherLanguages(earlier) ? earlier : (own ?? earlier);
}

/** Among several properties of one name, only an equal value identifies the earlier one. */
function findEarlierProperty({ name, value }: Property, record: Texts, earlier: Texts) {
  const filterByName = ({ properties = [] }: Texts) =>
    properties.filter((property) => property.name === name);
  const candidates = filterByName(earlier);
  const isUnique = candidates.length === 1 && filterByName(record).length === 1;
  return candidates.find((candidate) => isUnique || candidate.value === value);
}

function copyLanguages<Item extends Texts>(record: Item, earlier: Texts | undefined): Item {
  if (!earlier || !(hasTranslations(record, Boolean) || hasTranslations(earlier, Boolean)))
    return record;
  const copy: Texts = { ...record };
  for (const { textKey, key } of TEXT_KEYS) {
    const chosen = chooseTranslations(
      record[textKey] === earlier[textKey],
      record[key],
      earlier[key],
    );
    if (chosen !== record[key]) copy[key] = chosen;
  }
  copy.properties &&= copy.properties.map((property) => {
    const source = findEarlierProperty(property, record, earlier);
    const own = property.valueTranslations;
    const chosen = chooseTranslations(
      property.value === source?.value,
      own,
      source?.valueTranslations,
    );
    return chosen === own ? property : { ...property, valueTranslations: chosen };
  });
  return copy as Item;
}

/**
 * Archi holds one language, in whichever format it saves. So a `model` that has no text in several
 * languages gets the languages that its texts have in `base`, and a merge neither lists nor drops them.
 */
export function keepLanguages(model: Model, base: Model): Model {
  const isTagged = hasAnyTranslations(model, Boolean);
  if (isTagged && hasAnyTranslations(model, hasOtherLanguages)) return model;
  if (!isTagged && !hasAnyTranslations(base, Boolean)) return model;
  const tables = mapTables<Tables>(<Table extends TableName>(table: Table) => {
    const records = new Map<string, ModelRecord>();
    model[table].forEach((record: ModelRecord, id) =>
      records.set(id, copyLanguages(record, base[table].get(id))),
    );
    return records as Tables[Table];
  });
  return { ...model, ...tables, canvas: copyLanguages(model.canvas, base.canvas) };
}
