/** Control characters, line separators, and the overrides that reorder text. */
const UNSAFE_CHARACTERS = /[\p{Cc}\p{Zl}\p{Zp}\u202a-\u202e\u2066-\u2069]+/gu;

/**
 * Keeps a user's `text` from adding a line or an escape sequence to what
 * surrounds it.
 */
export function toSingleLine(text: string): string {
  return text.replace(UNSAFE_CHARACTERS, ' ');
}
