import { v4 as createRandomUuid } from '../libraries/uuid';

/** The base32 alphabet of RFC 4648. */
const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ234567';
/** Digits outside the alphabet, and the letters that they are mistaken for. */
const LETTERS_BY_DIGIT: Record<string, string> = { 0: 'O', 1: 'I', 8: 'B' };
const CHARACTER_COUNT = 20;

/** The grouped form, dashes included, is the archive's password, so that 7-Zip accepts the code as it is shown. */
function formatRecoveryCode(characters: string): string {
  return characters.replace(/.{4}(?=.)/g, '$&-');
}

/** Returns 100 random bits as `ABCD-EFGH-IJKL-MNOP-QRST`. */
export function generateRecoveryCode(): string {
  // The first byte of a version 4 UUID comes from the system's secure generator, and 32 divides 256 without bias.
  const getRandomCharacter = (): string => ALPHABET.charAt(parseInt(createRandomUuid().slice(0, 2), 16) % 32);
  return formatRecoveryCode(Array.from({ length: CHARACTER_COUNT }, getRandomCharacter).join(''));
}

/** Parses `text`, ignoring case, spaces and dashes. `error` is user-facing. */
export function parseRecoveryCode(text: string): { code: string; error?: never } | { code?: never; error: string } {
  const characters = text
    .toUpperCase()
    .replace(/[\s\-\u2010-\u2015\u2212]/g, '')
    .replace(/\d/g, digit => LETTERS_BY_DIGIT[digit] ?? digit);
  const invalidCharacter = [...characters].find(character => !ALPHABET.includes(character));
  if (invalidCharacter) return { error: `A recovery code never contains “${invalidCharacter}”.` };
  if (characters === '') return { error: 'Enter your recovery code.' };
  if (characters.length !== CHARACTER_COUNT) {
    return { error: `A recovery code has ${CHARACTER_COUNT} letters and digits. This has ${characters.length}.` };
  }
  return { code: formatRecoveryCode(characters) };
}
