/**
 * The digit zero of each script that a keyboard offers; Unicode puts the digits 1 to 9 after it. In order: Arabic,
 * Persian, N'Ko, the ten Indic scripts, Thai, Lao, Tibetan, Myanmar, Shan, Khmer, Mongolian, Ol Chiki, Meetei, full-width.
 */
const ZERO_CODES = [
  0x0660, 0x06f0, 0x07c0, 0x0966, 0x09e6, 0x0a66, 0x0ae6, 0x0b66, 0x0be6, 0x0c66, 0x0ce6, 0x0d66, 0x0de6, 0x0e50,
  0x0ed0, 0x0f20, 0x1040, 0x1090, 0x17e0, 0x1810, 0x1c50, 0xabf0, 0xff10,
];

const ASCII_DIGITS = new Map(
  ZERO_CODES.flatMap(zeroCode =>
    [...'0123456789'].map((digit, value) => [String.fromCharCode(zeroCode + value), digit]),
  ),
);
const DIGIT_PATTERN = new RegExp(`[${[...ASCII_DIGITS.keys()].join('')}]`, 'g');

/** Returns `text` with the digits of every script as 0 to 9. */
export function toAsciiDigits(text: string): string {
  return text.replace(DIGIT_PATTERN, digit => ASCII_DIGITS.get(digit) ?? digit);
}
