import {z} from 'zod';

// PostgreSQL rejects NUL, and UTF-8 cannot encode an unpaired surrogate.
// With the `u` flag, the range matches unpaired surrogates only.
const UNSTORABLE_CHARACTERS = /[\0\uD800-\uDFFF]/gu;

/** The characters that Unicode normalisation does not reduce to a base letter. */
const FOLDED_CHARACTERS: Record<string, string> = {
  ς: 'σ',
  ß: 'ss',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  æ: 'ae',
  œ: 'oe',
  '’': "'",
};

/** Counts Unicode code points after trimming. Every length limit uses it. */
export function countCharacters(text: string): number {
  return Array.from(text.trim()).length;
}

export function removeUnstorableCharacters(text: string): string {
  return text.replace(UNSTORABLE_CHARACTERS, '');
}

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Removes case and accents, so that `medico` matches `Médico`. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(
      /[ςßøłđıæœ’]/g,
      character => FOLDED_CHARACTERS[character] ?? character,
    );
}

export function createTextSchema(
  minLength: number,
  maxLength: number,
  normalizeText: (text: string) => string = text => text.trim(),
): z.ZodString {
  return z
    .string()
    .overwrite(normalizeText)
    .refine(
      text => removeUnstorableCharacters(text) === text,
      'must not contain NUL or an unpaired surrogate',
    )
    .refine(text => {
      const characterCount = countCharacters(text);
      return characterCount >= minLength && characterCount <= maxLength;
    }, `must have ${minLength} to ${maxLength} characters`)
    .meta({minLength, maxLength});
}
