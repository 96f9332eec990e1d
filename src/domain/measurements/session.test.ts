import { createPage, getPrefill, hasInput, parsePage, replaceDraft } from './session';

const WINE_DRAFT = { scaleType: 'units', value: 1, unitLabel: 'Wine ' };

test('a units page takes the alarm name as its label', () => {
  expect(createPage('units', getPrefill('Coffee')).draft.unitLabel).toBe('Coffee');
});

test('a prefilled note is not input', () => {
  expect(hasInput(createPage('units', getPrefill('Coffee')), getPrefill('Coffee'))).toBe(false);
});

test('a typed note is input', () => {
  expect(
    hasInput({ ...createPage('energy', getPrefill(null)), note: 'Tired' }, getPrefill(null)),
  ).toBe(true);
});

test('a units label prefills an empty note', () => {
  expect(replaceDraft(createPage('units', getPrefill(null)), WINE_DRAFT).note).toBe('Wine');
});

test('a units label leaves a typed note unchanged', () => {
  const page = { ...createPage('units', getPrefill(null)), note: 'At dinner' };

  expect(replaceDraft(page, WINE_DRAFT).note).toBe('At dinner');
});

test('a page whose note is too long has no answer', () => {
  expect(parsePage({ draft: WINE_DRAFT, note: 'a'.repeat(501) })).toBeNull();
});
