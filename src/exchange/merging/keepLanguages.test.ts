import { buildElementFile, importOrThrow } from '../../../test/support/exchangeFiles';
import { applyOrThrow } from '../../../test/support/modelBuilder';
import { applyMerge } from '../../model/merge/applyMerge';
import { EXPORT_FORMATS } from '../exportFormats';
import { prepareMerge } from './prepareMerge';

const ENGLISH = '<name xml:lang="en">Server</name>';
const FRENCH = '<name xml:lang="fr">Serveur</name>';

const importElement = (content) => importOrThrow(buildElementFile(content));
const { model: BILINGUAL } = importElement(ENGLISH + FRENCH);

function mergeFile(ours, file, bases = [ours]) {
  const candidates = bases.map((model) => ({ model, origin: 'export' }));
  const { plan } = prepareMerge(ours, file, candidates);
  return { plan, element: applyMerge(plan, plan.changes).model.elements.get('a') };
}

function renameElement(model, name) {
  return applyOrThrow(model, [{ type: 'updateElement', id: 'a', fields: { name } }]);
}

function exportToArchi(model) {
  return importOrThrow(EXPORT_FORMATS.archi.exportModel(model));
}

it('keeps the other languages of a name that an Archi file changes', () => {
  const { element } = mergeFile(BILINGUAL, exportToArchi(renameElement(BILINGUAL, 'Host')));

  expect(element).toMatchObject({
    name: 'Host',
    nameTranslations: { others: [{ text: 'Serveur' }] },
  });
});

it('keeps the other languages of a property value that an Archi file changes', () => {
  const valueTranslations = {
    language: 'en',
    index: 0,
    others: [{ language: 'fr', text: 'Ventes' }],
  };
  const setOwner = (value) => {
    const properties = [{ name: 'Owner', value, valueTranslations }];
    return applyOrThrow(BILINGUAL, [{ type: 'updateElement', id: 'a', fields: { properties } }]);
  };

  const { element } = mergeFile(setOwner('Sales'), exportToArchi(setOwner('Sales EU')));

  expect(element.properties).toEqual([{ name: 'Owner', value: 'Sales EU', valueTranslations }]);
});

it('lists no change for an exchange file that has only one of the languages', () => {
  expect(mergeFile(BILINGUAL, importElement(ENGLISH)).plan.changes).toEqual([]);
});

it('lists no change for a language tag that the other tool added', () => {
  const { model } = importElement('<name>Server</name>');

  expect(mergeFile(model, importElement(ENGLISH)).plan.changes).toEqual([]);
});

it('takes a translation that a file with several languages changes', () => {
  const { element } = mergeFile(
    BILINGUAL,
    importElement(ENGLISH + FRENCH.replace('Serveur', 'Hôte')),
  );

  expect(element.nameTranslations.others).toEqual([{ language: 'fr', text: 'Hôte' }]);
});

it('keeps a name that was changed here after the export that an Archi file started from', () => {
  const ours = renameElement(BILINGUAL, 'Host');

  const { element } = mergeFile(ours, exportToArchi(BILINGUAL), [ours, BILINGUAL]);

  expect(element.name).toBe('Host');
});
