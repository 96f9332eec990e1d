import { createPage, hasInput, parsePage, replaceDraft } from './session';

const WINE_DRAFT = { scaleType: 'units', value: 1, unitLabel: 'Wine ' };

test('a units page takes the alarm name as its label', () => {
  expect(createPage('units', 'Coffee').draft.unitLabel).toBe('Coffee');
});

test('a prefilled note is not input', () => {
  expect(hasInput(createPage('units', 'Coffee'), 'Coffee')).toBe(false);
});

test('a typed note is input', () => {
  expect(hasInput({ ...createPage('energy', null), note: 'Tired' }, null)).toBe(true);
});

test('a units label prefills an empty note', () => {
  expect(replaceDraft(createPage('units', null), WINE_DRAFT).note).toBe('Wine');
});

test('a units label leaves a typed note unchanged', () => {
  const page = { ...createPage('units', null), note: 'At dinner' };

  expect(replaceDraft(page, WINE_DRAFT).note).toBe('At dinner');
});

test('a page whose note is too long has no answer', () => {
  expect(parsePage({ draft: WINE_DRAFT, note: 'a'.repeat(501) })).toBeNull();
});
