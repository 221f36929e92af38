import { isSameValue } from '../comparison/isSameValue';
import { isSameName } from '../identity';
import type { ArchiExtras, Element, Property, Relationship, Translations } from '../records';

type TranslatedText = [text: string, translations: Translations | undefined];

function keepFirstText(keptText: string, otherText: string): string {
  return keptText.trim() === '' ? otherText : keptText;
}

/** Appends `otherText` as a paragraph, unless `keptText` already has that paragraph. */
function appendParagraph(keptText: string, otherText: string): string {
  if (keptText.trim() === '') return otherText;
  const paragraph = otherText.trim();
  const isRepeated = `\n\n${keptText.trim()}\n\n`.includes(`\n\n${paragraph}\n\n`);
  return paragraph === '' || isRepeated ? keptText : `${keptText}\n\n${otherText}`;
}

/** Combines two texts per language. A displayed text without a language has that of the other. */
function mergeTexts(
  [keptText, keptTranslations]: TranslatedText,
  [otherText, otherTranslations]: TranslatedText,
  combineTexts: (keptText: string, otherText: string) => string,
): TranslatedText {
  const language = keptTranslations?.language ?? otherTranslations?.language;
  const displayed = { language, text: keptText };
  const others = (keptTranslations?.others ?? []).map((entry) => ({ ...entry }));
  const otherEntries = [
    { language: otherTranslations?.language ?? language, text: otherText },
    ...(otherTranslations?.others ?? []),
  ];
  for (const otherEntry of otherEntries) {
    const entry = [displayed, ...others].find((kept) => kept.language === otherEntry.language);
    if (entry) entry.text = combineTexts(entry.text, otherEntry.text);
    else others.push({ ...otherEntry });
  }
  const translations = keptTranslations ?? otherTranslations;
  return [displayed.text, translations && { ...translations, language, others }];
}

/** Two different values of one name are both kept, which ArchiMate allows. */
function mergeProperties(kept: readonly Property[], others: readonly Property[]): Property[] {
  const properties = [...kept];
  for (const other of others) {
    const same = properties.find(
      ({ name, value }) => value === other.value && isSameName(name, other.name),
    );
    if (!same) {
      properties.push(other);
    } else if (other.valueTranslations) {
      const [, valueTranslations] = mergeTexts(
        [same.value, same.valueTranslations],
        [other.value, other.valueTranslations],
        appendParagraph,
      );
      properties[properties.indexOf(same)] = { ...same, valueTranslations };
    }
  }
  return properties;
}

/** Where both have a setting of one name, that of `kept` stays. */
function mergeArchiExtras(kept?: ArchiExtras, other?: ArchiExtras): ArchiExtras | undefined {
  if (!kept || !other) return kept ?? other;
  const keptChildren = kept.children ?? [];
  const newChildren = (other.children ?? []).filter(
    (child) => !keptChildren.some((keptChild) => isSameValue(keptChild, child)),
  );
  return {
    ...kept,
    ...(other.settings && { settings: { ...other.settings, ...kept.settings } }),
    ...(newChildren.length > 0 && { children: [...keptChildren, ...newChildren] }),
  };
}

/** True when `kept` has another value for an uninterpreted Archi setting of `other`. */
export function hasSettingConflict(
  kept: Element | Relationship,
  other: Element | Relationship,
): boolean {
  const keptSettings = kept.archi?.settings ?? {};
  return Object.entries(other.archi?.settings ?? {}).some(
    ([name, value]) => Boolean(value) && name in keptSettings && keptSettings[name] !== value,
  );
}

/** `kept` with the description, properties and other languages of `other`, and what else it lacks. */
export function mergeContent<Concept extends Element | Relationship>(
  kept: Concept,
  other: Concept,
): Concept {
  const [description, descriptionTranslations] = mergeTexts(
    [kept.description, kept.descriptionTranslations],
    [other.description, other.descriptionTranslations],
    appendParagraph,
  );
  // The translations of a different name would not translate `kept.name`.
  const [, nameTranslations] = isSameName(kept.name, other.name)
    ? mergeTexts(
        [kept.name, kept.nameTranslations],
        [other.name, other.nameTranslations],
        keepFirstText,
      )
    : [kept.name, kept.nameTranslations];
  const specializationId = kept.specializationId ?? other.specializationId;
  const archi = mergeArchiExtras(kept.archi, other.archi);
  return {
    ...kept,
    ...(archi && { archi }),
    ...(specializationId && { specializationId }),
    ...(nameTranslations && { nameTranslations }),
    ...(descriptionTranslations && { descriptionTranslations }),
    description,
    properties: mergeProperties(kept.properties, other.properties),
  };
}
