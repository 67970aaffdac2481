import type {StringSchema} from 'yup';
import {createStringSchema, limitLength} from './primitives';

/** Includes the zero-width and bidirectional marks that copied text contains. */
const IGNORABLE_CHARACTERS = /\p{Default_Ignorable_Code_Point}/gu;
/** U+2800 is the Braille pattern with no dots. */
const VISIBLE_CHARACTER = /[^\s\p{Cc}\u2800]/u;
const SEPARATORS = /[\s\u2010-\u2015\u2212-]/g;
const DECIMAL_DIGIT = /\p{Nd}/u;

/** Maps full-width forms to ASCII, drops invisible marks, and trims. */
export function normalizeIdentifier(text: string): string {
  return text.normalize('NFKC').replace(IGNORABLE_CHARACTERS, '').trim();
}

/** Unicode encodes the digits of each script contiguously, from 0 to 9. */
function toAsciiDigit(digit: string): string {
  const codePoint = digit.codePointAt(0) ?? 0;
  let offset = 0;
  while (DECIMAL_DIGIT.test(String.fromCodePoint(codePoint - offset - 1))) {
    offset += 1;
  }
  return String(offset % 10);
}

/** A phone's number pad can type the digits of its own script. */
export function normalizeDigits(text: string): string {
  return normalizeIdentifier(text).replace(/(?!\d)\p{Nd}/gu, toAsciiDigit);
}

export function normalizeCode(text: string): string {
  return normalizeDigits(text).replace(SEPARATORS, '');
}

/** Trimmed text in any script. Text with no visible character is empty. */
export function createVisibleTextSchema(maxLength: number): StringSchema {
  return limitLength(
    createStringSchema(text =>
      VISIBLE_CHARACTER.test(text.replace(IGNORABLE_CHARACTERS, ''))
        ? text.trim()
        : '',
    ),
    maxLength,
  );
}
