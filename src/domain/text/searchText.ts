const COMBINING_ACCENTS = /[\u0300-\u036f]/g;

/** Folds case and accents, which SQLite's LIKE does only for the case of ASCII letters. */
export function toSearchText(text: string): string {
  return text.toLowerCase().normalize('NFD').replace(COMBINING_ACCENTS, '');
}
