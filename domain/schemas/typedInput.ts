/** Zero-width and bidirectional marks, which copied text often contains. */
const FORMAT_CHARACTERS =
  /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const SEPARATORS = /[\s\u2010-\u2015\u2212-]/g;

/** Maps full-width forms to ASCII, drops invisible marks, and trims. */
export function normalizeIdentifier(text: string): string {
  return text.normalize('NFKC').replace(FORMAT_CHARACTERS, '').trim();
}

export function removeSeparators(text: string): string {
  return normalizeIdentifier(text).replace(SEPARATORS, '');
}
