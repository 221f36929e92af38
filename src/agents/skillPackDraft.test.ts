import { BLANK_SKILL_PACK, findEqualPack, nameImportedPack } from './skillPackDraft';

const CONTENT = { ...BLANK_SKILL_PACK, name: 'Security' };
const SAVED_PACK = { ...CONTENT, id: 'saved', bundled: false };

it('finds the saved pack that an imported file repeats', () => {
  expect(findEqualPack(CONTENT, [SAVED_PACK])).toBe(SAVED_PACK);
});

it('finds no equal pack when the description differs', () => {
  expect(findEqualPack({ ...CONTENT, description: 'Revised' }, [SAVED_PACK])).toBeUndefined();
});

it('renames an imported pack whose name is taken', () => {
  expect(nameImportedPack(CONTENT, [SAVED_PACK]).name).toBe('Security copy');
});

it('keeps a name that is free', () => {
  expect(nameImportedPack(CONTENT, []).name).toBe('Security');
});
